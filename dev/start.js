// `npm run dev`: starts the server, the SMS inbox, the proxy, the sample group and Expo.

import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs, styleText } from 'node:util';
import getPort from 'get-port';
import { startSampleGroup } from './members/sampleGroup.js';
import { TEST_LOGINS } from './sampleData.js';
import { spawnExpo, waitForPreview } from './stack/expo.js';
import { startStack } from './stack/index.js';
import { buildSampleMapPackages } from './stack/mapPackages.js';
import { DEV_DIRECTORY } from './stack/paths.js';
import { handleTerminationSignals, stopProcess } from './stack/processes.js';
import { buildServerBinary } from './stack/serverBinary.js';

const OPTIONS = {
  port: { type: 'string', default: '8081' },
  'data-directory': { type: 'string', default: path.join(DEV_DIRECTORY, '.data') },
};

const stopFunctions = [];
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  for (const stop of stopFunctions.toReversed()) {
    await stop();
  }
  process.exit(exitCode);
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function printInstructions({ previewUrl, serverUrl, group }) {
  const logins = TEST_LOGINS.map(
    ({ displayName, phoneNumber }) => `${phoneNumber} (${displayName})`,
  );
  console.log(`
${styleText('bold', `Hereabouts is running. Open ${previewUrl}`)}

  Test logins   ${logins.join(', ')}
  Codes         printed here and beside the preview, for any number
  Sample group  ${group.name}, invite code ${group.inviteCode}
  Server        ${serverUrl}
  On a phone    see docs/development.md

Press Ctrl-C to stop everything.
`);
}

async function startDevelopmentStack() {
  const { values } = parseArgs({ options: OPTIONS });
  const dataDirectory = path.resolve(values['data-directory']);
  const preferredPort = Number(values.port);

  console.log('Building the server and the sample maps. The first build takes a few minutes.');
  const [binaryPath, mapPackageDirectories] = await Promise.all([
    buildServerBinary(),
    buildSampleMapPackages(),
  ]);

  const stack = await startStack({
    binaryPath,
    dataDirectory,
    mapPackageDirectories,
    preferredPort: preferredPort + 1,
    lanAddress: findLanAddress(),
  });
  stopFunctions.push(stack.stop);

  const { group, stop } = await startSampleGroup(
    stack,
    path.join(dataDirectory, 'sampleGroup.json'),
  );
  stopFunctions.push(stop);
  stack.smsInbox.clearMessages();
  stack.smsInbox.subscribeMessages(({ phoneNumber, text }) =>
    console.log(styleText('cyan', `SMS to ${phoneNumber}: ${text}`)),
  );

  const port = await getPort({ port: preferredPort });
  const previewUrl = `http://localhost:${port}`;
  const expoProcess = spawnExpo({ port, serverUrl: stack.url });
  stopFunctions.push(() => stopProcess(expoProcess));
  // In a terminal Expo reads Ctrl-C as a key and exits, and this process receives no signal.
  expoProcess.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  await waitForPreview(previewUrl, expoProcess);
  printInstructions({ previewUrl, serverUrl: stack.url, group });
}

handleTerminationSignals(() => stopAll(0));

try {
  await startDevelopmentStack();
} catch (error) {
  console.error(error.message);
  await stopAll(1);
}
