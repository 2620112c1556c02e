import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { build } from './build.mjs';
import { ROOT, start } from './run.mjs';

const given = process.env.HOST;
const host =
  given ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error('This machine is on no network that a phone could share. Join one, or set HOST.');
  process.exit(1);
}
const url = `http://${host}:${process.env.PORT ?? 8787}`;

await build({ app: false });
console.log(`Serving the API on the local network at ${url}. Anyone on this network can reach it.`);
const server = start('node', ['dist/doglife.js', 'serve'], {
  env: { HOST: host },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = start(
  'node',
  [join(ROOT, 'node_modules/expo/bin/cli'), 'start', '--dev-client', ...process.argv.slice(2)],
  {
    cwd: join(ROOT, 'apps/mobile'),
    env: { EXPO_PUBLIC_SERVER_URL: url, EXPO_NO_TELEMETRY: '1' },
  },
);
server.on('exit', () => expo.kill());
expo.on('exit', () => server.kill());
