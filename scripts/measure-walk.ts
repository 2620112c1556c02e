// Prints what the app would measure for a GPX file, or a CSV with t_ms, lat, lng and accuracy_m.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fail, ok, type Result } from '@doglife/domain/result';
import { readGpx } from '@doglife/domain/walks/gpx';
import { measureWalk, type Track } from '@doglife/domain/walks/meter';
import { program } from 'commander';
import Papa from 'papaparse';

const COLUMNS = ['t_ms', 'lat', 'lng', 'accuracy_m'];

const GPX_PROBLEMS = {
  'not-gpx': 'The file is not well-formed GPX.',
  'gpx-no-track': 'The file has no track.',
  'gpx-no-times': 'The track has no times.',
  'gpx-too-long': 'The track lasts more than 7 days.',
  'gpx-too-large': 'The file is over 30 MB.',
};

function readCsv(text: string): Result<Track, string> {
  const lines = text.split(/\r\n?|\n/);
  const headerAt = lines.findIndex((line) => /t[_ -]ms/i.test(line));
  const delimiter = /[,;\t|]/.exec(lines[headerAt] ?? '')?.[0];
  const [header = [], ...rows] = Papa.parse<string[]>(lines.slice(headerAt).join('\n'), {
    delimiter,
  }).data;
  const names = header.map((name) => name.trim().toLowerCase().replace(/[ -]/g, '_'));
  const missing = COLUMNS.filter((name) => !names.includes(name));
  if (missing.length > 0)
    return fail(`Expected GPX, or UTF-8 CSV with the columns ${missing.join(', ')}.`);

  const fixes = [];
  for (const [index, row] of rows.entries()) {
    const cells = COLUMNS.map((name) => row[names.indexOf(name)]?.trim() ?? '');
    if (cells.slice(0, 3).includes('')) continue;
    const numbers = cells.map((cell, column) =>
      cell === '' ? -1 : Number(column === 0 ? cell : cell.replace(',', '.')),
    );
    // "1.205" may be a thousands separator, and would shrink the walk to nothing.
    const bad = /\.\d{3}$/.test(cells[0] ?? '') ? 0 : numbers.findIndex(Number.isNaN);
    if (bad >= 0)
      return fail(
        `Line ${headerAt + index + 2}: ${COLUMNS[bad]} is "${cells[bad]}". Write it as a plain number.`,
      );
    const [t = 0, lat = 0, lng = 0, accuracyM = 0] = numbers;
    fixes.push({ t, lat, lng, accuracyM });
  }
  const times = fixes.map(({ t }) => t).sort((a, b) => a - b);
  if (times.length === 0) return fail('The file has no fixes.');
  return ok({ startedAt: times[0] ?? 0, endedAt: times.at(-1) ?? 0, pauses: [], fixes });
}

program.argument('<file>').action((file: string) => {
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', file)));
  const track = text.trimStart().startsWith('<') ? readGpx(text) : readCsv(text);
  if (!track.ok)
    return program.error(
      typeof track.problem === 'string' ? track.problem : GPX_PROBLEMS[track.problem.code],
    );
  const { distanceM, activeSeconds } = measureWalk(track.value);
  console.log(JSON.stringify({ distanceM, activeSeconds }));
});
program.parse();
