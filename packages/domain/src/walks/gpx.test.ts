import { expect, test } from 'vitest';
import { route } from '../../test/support/routes';
import { readGpx, writeGpx } from './gpx';

const point = (time, lat = '37.5') =>
  `<trkpt lat="${lat}" lon="127">${time ? `<time>${time}</time>` : ''}</trkpt>`;
const gpx = (...segments) =>
  `<gpx><trk>${segments.map((points) => `<trkseg>${points.join('')}</trkseg>`).join('')}</trk></gpx>`;

test('times in any spelling are read, and the gap between segments is a pause', () => {
  const text = gpx(
    [point('2026-05-01T09:10:00+09:00'), point('2026-05-01T00:20:00.5Z')],
    [point('2026-05-01 00:00:00'), point('2026-05-01T00:05:00Z', '37,6')],
  );
  const at = (minutes) => Date.UTC(2026, 4, 1, 0, minutes);
  expect(readGpx(`\ufeff\r\n${text}`).value).toMatchObject({
    startedAt: at(0),
    endedAt: at(20) + 500,
    pauses: [{ from: at(5), to: at(10) }],
    fixes: [{ lat: 37.5 }, { lat: 37.6 }, {}, {}],
  });
});

test.each([
  ['not-gpx', 'A shopping list'],
  ['not-gpx', '<kml></kml>'],
  ['not-gpx', gpx([point('2026-05-01T00:00:00Z'), point('2026-05-01T00:10:00Z')]).slice(0, -20)],
  ['gpx-no-track', '<gpx/>'],
  ['gpx-no-track', '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>'],
  ['gpx-no-times', gpx([point(), point()])],
  [
    'gpx-no-times',
    gpx([point('2026-05-01T00:00:00Z'), point('2026-05-01T00:01:00Z'), point(), point(), point()]),
  ],
  ['gpx-too-long', gpx([point('2026-05-01T00:00:00Z'), point('2026-05-09T00:00:00Z')])],
])('%s: %s', (code, text) => {
  expect(readGpx(text).problem).toEqual({ code });
});

test("a dog's name stays text in an export", () => {
  const text = writeGpx(route().go(10, 10).track(), { date: '2026-05-01', name: '</name>&<b>' });
  expect(text).toContain('<name>&lt;/name&gt;&amp;&lt;b&gt;</name>');
});
