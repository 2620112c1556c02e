import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { installPackages } from './install.mjs';
import { EXPO_ENV, ROOT, run } from './run.mjs';

const DIST = join(ROOT, 'dist');
const WEB = join(DIST, 'web');
const SHARED_INPUTS = ['package-lock.json', 'scripts/build.mjs', 'packages/domain/src'];
const APP_INPUTS = [
  'src',
  'public',
  'assets',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'babel.config.js',
].map((name) => `apps/mobile/${name}`);

function filesUnder(path) {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
    : [path];
}

async function ifStale(name, inputs, build) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(file));
  }
  const [stamp, digest] = [join(DIST, `.${name}.hash`), hash.digest('hex')];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.error(`Building the ${name}.`);
  mkdirSync(DIST, { recursive: true });
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, digest);
}

async function buildServer() {
  const { build } = await import('esbuild');
  await build({
    entryPoints: [join(ROOT, 'apps/server/src/main.ts')],
    outfile: join(DIST, 'doglife.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', 'sharp', 'expo-server-sdk', 'pg-native'],
    // The CommonJS packages in the bundle call `require`.
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
}

async function buildApp() {
  rmSync(WEB, { recursive: true, force: true });
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', WEB], {
    cwd: join(ROOT, 'apps/mobile'),
    env: EXPO_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: WEB,
    globPatterns: ['**/*.{html,js,css,wasm,ico}'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
    swDest: join(WEB, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/(health|ready)z/],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  for (const file of filesUnder(WEB).filter((name) => /\.(js|css|wasm)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

/** Installs what is missing, and builds what is stale. */
export async function build({ app = true } = {}) {
  installPackages();
  await buildStale({ app });
}

export async function buildStale({ app }) {
  await ifStale('server', [...SHARED_INPUTS, 'apps/server/src'], buildServer);
  if (app)
    await ifStale('app', [...SHARED_INPUTS, 'packages/journal/src', ...APP_INPUTS], buildApp);
}
