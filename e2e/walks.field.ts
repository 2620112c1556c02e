import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceM } from '@doglife/domain/geo/position';
import Papa from 'papaparse';
import { addDog, button, pickFiles, signUp, tap, text } from './support/steps';
import { expect, review, test } from './support/test';
import { openTab } from './support/walking';

const data = (...names) => join(process.env.FIELD_DATA, ...names);

/** Every segment between fixes of 30 m or better, unless it is over 25 km/h. */
function plainSum(path) {
  const rows = Papa.parse(readFileSync(path, 'utf8').trim(), {
    header: true,
    dynamicTyping: true,
  }).data;
  return rows
    .filter((row) => row.accuracy_m <= 30)
    .reduce((sum, row, index, kept) => {
      const before = kept[index - 1] ?? row;
      const metres = distanceM(before, row);
      return metres <= ((row.t_ms - before.t_ms) / 1000) * (25 / 3.6) ? sum + metres : sum;
    }, 0);
}

test("the measure has at most half the plain sum's error on wheel-measured walks", () => {
  const rows = JSON.parse(readFileSync(data('walks/index.json'), 'utf8'))
    .filter(({ trueDistanceM }) => trueDistanceM !== null)
    .map(({ file, trueDistanceM }) => {
      const printed = execFileSync(
        'npm',
        ['run', '-s', 'measure-walk', '--', data('walks', file)],
        { encoding: 'utf8' },
      );
      return {
        file,
        truth: trueDistanceM,
        ours: JSON.parse(printed).distanceM,
        plain: Math.round(plainSum(data('walks', file))),
      };
    });
  const walked = rows.filter(({ truth }) => truth > 0);
  const errors = (name) => walked.map((row) => Math.abs(row[name] / row.truth - 1));
  const mean = (name) => errors(name).reduce((sum, error) => sum + error) / walked.length;
  console.table(rows);
  console.log(
    `Mean error: ours ${(mean('ours') * 100).toFixed(1)}%, plain sum ${(mean('plain') * 100).toFixed(1)}%`,
  );
  expect(mean('ours')).toBeLessThanOrEqual(mean('plain') / 2);
  expect(Math.max(...errors('ours'))).toBeLessThanOrEqual(1 / 3);
  expect(rows.filter(({ truth, ours }) => truth === 0 && ours > 5)).toEqual([]);
});

test('each GPX file imports, or is refused with its cause', async ({ openDevice, server }) => {
  const page = await openDevice();
  await signUp(page, server);
  await addDog(page, 'Bori');
  await openTab(page, 'Walk');
  const names = readdirSync(data('gpx'));
  expect(names.length).toBeGreaterThan(0);
  for (const name of names) {
    await pickFiles(page, 'Import GPX', data('gpx', name));
    if (/route-only|bom/.test(name))
      await expect(text(page, 'no recorded track'), name).toBeVisible();
    else if (name.includes('no-times'))
      await expect(text(page, 'has no times'), name).toBeVisible();
    else {
      await expect(button(page, 'Export GPX'), name).toBeVisible();
      await review(page, `field-${name}`);
      await tap(page, 'Back');
    }
  }
});
