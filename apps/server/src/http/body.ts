import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { Refusal } from './refusal';

export const tooLarge = (maxBytes: number) =>
  new Refusal(413, 'too-large', `The request is over ${maxBytes} bytes.`);

/** Stops reading at the limit, also where no length was declared. */
export async function readBody(
  c: Context,
  maxBytes: number,
): Promise<Buffer<ArrayBuffer> | Refusal> {
  // Node's own stream is several times cheaper than the web stream that wraps it.
  const incoming = (c.env as HttpBindings | undefined)?.incoming.iterator({
    destroyOnReturn: false,
  });
  const chunks: Uint8Array[] = [];
  let length = 0;
  try {
    for await (const chunk of (incoming ?? c.req.raw.body ?? []) as AsyncIterable<Uint8Array>) {
      if ((length += chunk.length) > maxBytes) return tooLarge(maxBytes);
      chunks.push(chunk);
    }
  } catch {
    return new Refusal(400, 'invalid', 'The body was cut off.');
  }
  return Buffer.concat(chunks);
}
