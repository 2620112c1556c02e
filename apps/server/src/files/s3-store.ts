import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import type { Config } from '../config';
import type { FileStore } from './store';

const TIMEOUT_MS = 30_000;

const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' });
const Listing = v.object({
  ListBucketResult: v.object({
    Contents: v.optional(v.array(v.object({ Key: v.string() })), []),
    NextContinuationToken: v.optional(v.string()),
  }),
});

export function s3Store(bucketUrl: string, config: Config): FileStore {
  const client = new AwsClient({
    service: 's3',
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    retries: 2,
  });

  /** Null where the bucket answers that it has no such file. */
  async function call(path: string, init: RequestInit): Promise<Response | null> {
    const response = await client.fetch(bucketUrl.replace(/\/+$/, '') + path, init);
    if (response.ok) return response;
    const code = /<Code>(\w+)</.exec(await response.text())?.[1];
    if (code === 'NoSuchKey' && init.method !== 'PUT') return null;
    throw Object.assign(new Error(`S3 answered ${response.status} ${code ?? ''}`), { code });
  }

  async function bytesOf(path: string, init?: RequestInit) {
    const response = await call(path, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return response && new Uint8Array(await response.arrayBuffer());
  }

  return {
    put: async (name, body) => void (await bytesOf(`/${name}`, { method: 'PUT', body })),
    get: (name) => bytesOf(`/${name}`),
    async stream(name) {
      // Only the answer's head is timed, since its body goes at the reader's pace.
      const late = new AbortController();
      const timer = setTimeout(() => late.abort(), TIMEOUT_MS);
      const answer = call(`/${name}`, { signal: late.signal }).finally(() => clearTimeout(timer));
      return (await answer)?.body ?? null;
    },
    remove: async (name) => void (await bytesOf(`/${name}`, { method: 'DELETE' })),
    async list(folder) {
      const names: string[] = [];
      const query = new URLSearchParams({ 'list-type': '2', prefix: `${folder}/`, delimiter: '/' });
      for (;;) {
        const answer = new TextDecoder().decode((await bytesOf(`?${query}`)) ?? undefined);
        const page = v.parse(Listing, xml.parse(answer)).ListBucketResult;
        names.push(...page.Contents.map(({ Key }) => Key));
        if (!page.NextContinuationToken) return names.sort();
        query.set('continuation-token', page.NextContinuationToken);
      }
    },
  };
}
