import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const app = join(__dirname, '..');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const swift = readFileSync(join(app, 'modules/icloud/ios/ICloudModule.swift'), 'utf8');

test('the generated iOS project has the entitlements, hides the container, and links the module', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'doglife-ios-'));
  for (const name of ['package.json', 'app.config.ts', 'assets', 'locales', 'modules'])
    cpSync(join(app, name), join(cwd, name), { recursive: true });
  symlinkSync(join(app, '../../node_modules'), join(cwd, 'node_modules'));
  const run = (...words) =>
    execFileSync('npx', words, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
  run('expo', 'prebuild', '--platform', 'ios', '--no-install');
  const read = (name) => readFileSync(join(cwd, 'ios', name), 'utf8').replace(/\s/g, '');
  for (const [key, value] of [
    ['icloud-container-identifiers', 'iCloud.app.doglife.journal'],
    ['ubiquity-container-identifiers', 'iCloud.app.doglife.journal'],
    ['icloud-services', 'CloudDocuments'],
  ])
    expect(read('DogLife/DogLife.entitlements')).toContain(
      `${key}</key><array><string>${value}</string>`,
    );
  expect(read('DogLife/DogLife.entitlements')).toContain(
    'container-environment</key><string>Production',
  );
  expect(read('DogLife/Info.plist')).not.toContain('NSUbiquitousContainers');
  expect(read('Podfile')).toContain('use_expo_modules!');
  const { modules } = JSON.parse(
    run('expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'),
  );
  expect(
    JSON.stringify(modules.find(({ pods }) => pods[0].podName === 'DogLifeICloud').modules),
  ).toContain('ICloudModule');
  rmSync(cwd, { recursive: true });
});

test('the Swift parses, and defines each function that the app calls', () => {
  const check = `const parser = new (require('tree-sitter'))();
    parser.setLanguage(require('tree-sitter-swift'));
    console.log(parser.parse(require('fs').readFileSync(0, 'utf8')).rootNode.hasError);`;
  const hasError = (input) =>
    execFileSync(process.execPath, ['-e', check], {
      cwd: app,
      input,
      encoding: 'utf8',
      env: {},
    }).trim();
  expect([hasError(swift), hasError(swift.replace('{', ''))]).toEqual(['false', 'true']);
  const names = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
  expect(names(swift, /AsyncFunction\("(\w+)"\)/g)).toEqual(
    names(readFileSync(join(app, 'src/platform/icloud.ts'), 'utf8'), /native\.(\w+)\(/g),
  );
});
