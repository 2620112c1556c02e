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
  async function call(method: string, path: string, body?: Uint8Array<ArrayBuffer>) {
    const response = await client.fetch(bucketUrl.replace(/\/+$/, '') + path, {
      method,
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.ok) return bytes;
    const code = /<Code>(\w+)</.exec(new TextDecoder().decode(bytes))?.[1];
    if (code === 'NoSuchKey') return null;
    throw Object.assign(new Error(`S3 answered ${response.status} ${code ?? ''}`), { code });
  }

  return {
    put: async (name, bytes) => void (await call('PUT', `/${name}`, bytes)),
    get: (name) => call('GET', `/${name}`),
    remove: async (name) => void (await call('DELETE', `/${name}`)),
    async list(folder) {
      const names: string[] = [];
      const query = new URLSearchParams({ 'list-type': '2', prefix: `${folder}/`, delimiter: '/' });
      for (;;) {
        const answer = new TextDecoder().decode((await call('GET', `?${query}`)) ?? undefined);
        const page = v.parse(Listing, xml.parse(answer)).ListBucketResult;
        names.push(...page.Contents.map(({ Key }) => Key));
        if (!page.NextContinuationToken) return names.sort();
        query.set('continuation-token', page.NextContinuationToken);
      }
    },
  };
}
