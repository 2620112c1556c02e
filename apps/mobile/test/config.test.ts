import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DARK, LIGHT } from '@/ui/tokens';

const cwd = join(__dirname, '..');

describe('the generated native configuration', () => {
  let config;
  beforeAll(() => {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    config = JSON.parse(
      execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
        cwd,
        env,
        encoding: 'utf8',
      }),
    );
  });

  test('iOS has background location, our wording in both languages, and no unused permission', () => {
    const { infoPlist } = config._internal.modResults.ios;
    const [en, ko] = ['en', 'ko'].map(
      (language) => JSON.parse(readFileSync(join(cwd, config.locales[language]), 'utf8')).ios,
    );
    expect(
      Object.fromEntries(
        Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
      ),
    ).toEqual(en);
    expect(Object.keys(ko)).toEqual(Object.keys(en));
    expect(Object.values(ko)).toEqual(Object.keys(en).map(() => expect.stringMatching(/[가-힣]/)));
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  test('Android has the location service, what its camera needs, and no unused permission', () => {
    const asked = config._internal.modResults.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\w\w/g)
    .map((hex) => ((parseInt(hex, 16) / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('every text colour of the %s theme has a contrast of 4.5 on every ground', (_, colours) => {
  const pairs = ['ink', 'inkSoft', 'accent', 'danger'].flatMap((text) =>
    ['paper', 'card', 'wash', 'accentWash'].map((ground) => [text, ground]),
  );
  const weak = [...pairs, ['onAccent', 'accent']].filter((pair) => {
    const [a, b] = pair.map((name) => luminance(colours[name]));
    return Math.max(a / b, b / a) < 4.5;
  });
  expect(weak).toEqual([]);
});
