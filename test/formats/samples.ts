import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { RECORD_KINDS } from '@doglife/domain/records/kinds';
import { readZip } from '@doglife/journal/archive/zip';
import { toJsonSchema } from '@valibot/to-json-schema';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { filesIn } from '../support/files-in';
import { asFile } from '../support/journals';

export async function asZip(folder) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  for (const path of filesIn(folder))
    await zip.add(relative(folder, path), new Uint8ArrayReader(new Uint8Array(readFileSync(path))));
  return zip.close();
}

export async function unzip(path, folder) {
  const zip = await readZip(asFile(readFileSync(path)));
  for (const name of zip.names) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), await zip.read(name));
  }
  return folder;
}

const factsOf = (value, path) =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) =>
        /^(summary|description)$/.test(key)
          ? []
          : factsOf(inner, Array.isArray(value) ? path : `${path} ${key}`),
      )
    : [`${path} ${value}`];

/** Every route's and record's schema, as a list of single facts. */
export async function wireOf(server) {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const kinds = Object.entries(RECORD_KINDS).flatMap(([kind, { fields }]) =>
    factsOf(toJsonSchema(fields, { errorMode: 'ignore', typeMode: 'input' }), `record ${kind}`),
  );
  return [...new Set([...factsOf(paths, 'route'), ...kinds])];
}
