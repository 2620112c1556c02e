import { crc32, deflateRawSync } from 'node:zlib';

const numbers =
  (size) =>
  (...values) =>
    Buffer.concat(values.map((value) => Buffer.from(new Uint32Array([value]).buffer, 0, size)));
const [u16, u32] = [numbers(2), numbers(4)];
const [SIZES_FOLLOW, DEFLATE] = [8, 8];

/**
 * Zips `[name, content]` pairs as desktop archivers do, with none of the code that reads them:
 * compressed, with each file's sizes after it, and with names in whatever encoding they are given.
 */
export function zipLikeAnArchiver(files) {
  const [bodies, index] = [[], []];
  let offset = 0;
  for (const [name, bytes] of files.map((file) => file.map((each) => Buffer.from(each)))) {
    const packed = deflateRawSync(bytes);
    const head = u16(20, SIZES_FOLLOW, DEFLATE, 0, 33);
    const sizes = u32(crc32(bytes), packed.length, bytes.length);
    const local = [u32(0x04034b50), head, u32(0, 0, 0), u16(name.length, 0), name];
    bodies.push(Buffer.concat([...local, packed, u32(0x08074b50), sizes]));
    index.push(
      u32(0x02014b50),
      u16(20),
      head,
      sizes,
      u16(name.length, 0, 0, 0, 0),
      u32(0, offset),
      name,
    );
    offset += bodies.at(-1).length;
  }
  const directory = Buffer.concat(index);
  const end = [
    u32(0x06054b50),
    u16(0, 0, files.length, files.length),
    u32(directory.length, offset),
    u16(0),
  ];
  return Buffer.concat([...bodies, directory, ...end]);
}
