import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fitPhoto, type PhotoSize } from '@doglife/domain/photo';
import type { PreparedPhoto } from '@doglife/journal/photos/files';
import sharp from 'sharp';

const COATS = [
  ['#d9964f', '#a8642a'],
  ['#5b4034', '#3a281f'],
  ['#f4ead9', '#d8c3a0'],
  ['#9b9a98', '#62605e'],
  ['#e8c27d', '#c4924a'],
  ['#2f2b2a', '#171514'],
] as const;
const SCENES = [
  { sky: '#cfe6ee', far: '#b3d19b', near: '#8fba76', light: '#fbe7a1' },
  { sky: '#f8d5b4', far: '#e5a672', near: '#c97f4b', light: '#fff3d6' },
  { sky: '#dfe7f1', far: '#f2f5f9', near: '#ffffff', light: '#ffffff' },
  { sky: '#bfe0ea', far: '#6fb2c6', near: '#f1dfb6', light: '#fff6cf' },
  { sky: '#f7dfe3', far: '#eab7c3', near: '#a9c98b', light: '#ffffff' },
  { sky: '#46507a', far: '#38506a', near: '#4c7263', light: '#f6efcf' },
];

function drawing(
  [coat, dark]: (typeof COATS)[number],
  { sky, far, near, light }: (typeof SCENES)[number],
  n: number,
): Buffer {
  const tree = (x: number, size: number) =>
    `<g transform="translate(${x} 175) scale(${size})"><path d="M0 0v-40" stroke="#6b4a34" stroke-width="7"/><circle cy="-58" r="30" fill="${near}"/></g>`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="${sky}"/><circle cx="${n % 2 ? 70 : 325}" cy="58" r="28" fill="${light}"/>
    <path d="M0 175Q110 ${115 + n * 6} 220 165T400 150V300H0Z" fill="${far}"/>${n === 3 ? '' : tree(n % 2 ? 335 : 50, 1) + tree(n % 2 ? 375 : 95, 0.7)}
    <path d="M0 225Q200 180 400 225V300H0Z" fill="${near}"/><ellipse cx="200" cy="274" rx="82" ry="10" opacity=".12"/>
    <circle cx="${n % 2 ? 95 : 305}" cy="262" r="13" fill="#ad4519"/>
    <path d="M245 250q42-8 36-52" fill="none" stroke="${dark}" stroke-width="15" stroke-linecap="round"/>
    <path d="M165 150q-26 70-16 118h102q10-48-16-118Z" fill="${coat}"/><ellipse cx="200" cy="215" rx="21" ry="38" fill="#fffaf0"/>
    <g fill="#fffaf0"><ellipse cx="177" cy="268" rx="17" ry="10"/><ellipse cx="223" cy="268" rx="17" ry="10"/></g>
    <path d="M166 165q34 22 68 0" fill="none" stroke="#ad4519" stroke-width="9"/>
    <g transform="rotate(${(n % 3) * 9 - 9} 200 130)">
      <ellipse cx="200" cy="120" rx="50" ry="49" fill="${coat}"/>
      <g fill="${dark}"><path d="M174 76q-38-4-44 52 0 20 16 16 14-8 28-68Z"/><path d="M226 76q38-4 44 52 0 20-16 16-14-8-28-68Z"/></g>
      <ellipse cx="200" cy="142" rx="27" ry="22" fill="#fffaf0"/><path d="M193 150v9a7 7 0 0 0 14 0v-9Z" fill="#e27d7d"/>
      <g fill="#1c1512" stroke="#fffaf0"><circle cx="181" cy="112" r="5.5"/><circle cx="219" cy="112" r="5.5"/><ellipse cx="200" cy="133" rx="9" ry="6.5"/></g>
      <path d="M186 147q7 7 14-1 7 8 14 1" fill="none" stroke="#1c1512" stroke-width="2.5" stroke-linecap="round"/>
    </g></svg>`);
}

async function prepare(source: Buffer | string): Promise<PreparedPhoto> {
  const { autoOrient } = await sharp(source).metadata();
  const encode = (size: PhotoSize) =>
    sharp(source).autoOrient().resize(fitPhoto(autoOrient, size)).jpeg().toBuffer();
  return {
    ...fitPhoto(autoOrient, 'full'),
    files: {
      small: await encode('small'),
      medium: await encode('medium'),
      full: await encode('full'),
    },
  };
}

const MAX_FILES = 60;

/** A set of pictures for each dog. Files whose names differ only in a last number are of one dog. */
export function loadPictures(folder?: string): Promise<PreparedPhoto[][]> {
  if (!folder)
    return Promise.all(
      COATS.map((coat, dog) =>
        Promise.all(
          SCENES.slice(0, dog < 2 ? 6 : 2).map((scene, n) =>
            prepare(drawing(coat, scene, n + dog)),
          ),
        ),
      ),
    );
  const sets = new Map<string, string[]>();
  for (const name of readdirSync(folder)
    .filter((each) => /\.(jpe?g|png|webp)$/i.test(each))
    .sort()
    .slice(0, MAX_FILES)) {
    const dog = name.replace(/\d*\.\w+$/, '');
    sets.set(dog, [...(sets.get(dog) ?? []), join(folder, name)]);
  }
  if (sets.size === 0) throw new Error(`${folder} has no JPEG, PNG or WebP file.`);
  return Promise.all(
    [...sets.values()]
      .sort((a, b) => b.length - a.length)
      .map((paths) => Promise.all(paths.map(prepare))),
  );
}
