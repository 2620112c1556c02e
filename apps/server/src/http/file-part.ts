import { pipeline } from 'node:stream/promises';
import { Busboy } from '@fastify/busboy';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { tooLarge } from './body';
import { Refusal } from './refusal';

/** Parses as the bytes come. Node's `formData()` copies the whole body many times, in one go. */
export async function readFilePart(
  c: Context,
  { filePart, maxBodyBytes }: { filePart: string; maxBodyBytes: number },
): Promise<Buffer | Refusal> {
  let length = 0;
  async function* body() {
    // The connection must outlive a refusal, or the client would never read it.
    const incoming = (c.env as HttpBindings | undefined)?.incoming.iterator({
      destroyOnReturn: false,
    });
    for await (const chunk of (incoming ?? c.req.raw.body ?? []) as AsyncIterable<Uint8Array>) {
      if ((length += chunk.length) > maxBodyBytes) throw new RangeError();
      yield chunk;
    }
  }

  const chunks: Buffer[] = [];
  try {
    const form = new Busboy({
      headers: { 'content-type': c.req.header('content-type') ?? '' },
      limits: { parts: 1 },
      isPartAFile: () => true,
    });
    const giveUp = () => form.destroy();
    form.on('partsLimit', giveUp).on('file', (name, file) => {
      file.on('error', giveUp).on('data', (chunk: Buffer) => chunks.push(chunk));
      if (name !== filePart) giveUp();
    });
    await pipeline(body, form, { signal: c.req.raw.signal });
    return Buffer.concat(chunks);
  } catch {
    return length > maxBodyBytes
      ? tooLarge(maxBodyBytes)
      : new Refusal(400, 'invalid', `Send a multipart form whose one part is "${filePart}".`);
  }
}
