const NODE_DIRECTORIES = ['api', 'bench', 'dev', 'geo', 'scripts', 'services', 'stores', 'utils'];
const NATIVE_DIRECTORIES = ['components', 'device', 'hooks', 'navigation', 'screens'];

// Packages that ship JSX or ES modules, which Jest cannot load without Babel.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'lucide-react-native',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/.data/'],
};

function getTestPattern(directory) {
  return `<rootDir>/${directory}/**/__tests__/*.test.js`;
}

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/*.test.js', ...NATIVE_DIRECTORIES.map(getTestPattern)],
    setupFilesAfterEnv: ['<rootDir>/testing/setUpNativeMocks.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_DIRECTORIES.map(getTestPattern),
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
