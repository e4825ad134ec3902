import createAppConfig from '../app.config.js';

jest.mock('expo/config-plugins.js', () => ({}));

function createConfigWithEnvironment(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, 'http://hereabouts.example.com'])(
  'a release refuses the server URL %p',
  (serverUrl) => {
    const environment = { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: serverUrl };

    expect(() => createConfigWithEnvironment(environment)).toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);

test('a release opens the invite links of its server', () => {
  const { ios, android } = createConfigWithEnvironment({
    EXPO_PUBLIC_SERVER_URL: 'https://hereabouts.example.com',
  });

  expect(ios.associatedDomains).toEqual(['applinks:hereabouts.example.com']);
  expect(android.intentFilters[0].data).toEqual([
    { scheme: 'https', host: 'hereabouts.example.com', pathPrefix: '/join/' },
  ]);
});

test('a development build needs no setting', () => {
  expect(createConfigWithEnvironment({}).ios.bundleIdentifier).toBe('app.hereabouts');
});
