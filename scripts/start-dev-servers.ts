import { networkInterfaces } from 'node:os';

import { HEADLESS_ENVIRONMENT, spawnExpo } from './expo-command';

const phonePort = process.env.PHONE_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

console.log(`
  Phone (Expo Go):  exp://${lanAddress ?? 'localhost'}:${phonePort}
  Browser preview:  http://localhost:${previewPort}
`);

const servers = [
  spawnExpo(['start', '--localhost', '--port', previewPort], {
    projectDirectory: 'dev',
    environment: HEADLESS_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  }),
  spawnExpo(['start', '--port', phonePort]),
];

function stopServers(): void {
  for (const server of servers) server.kill();
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);
