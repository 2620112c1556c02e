// Puts five of the screenshots side by side, for the README.
import sharp from 'sharp';

const SCREENS = ['home', 'walk-summary', 'dog-care', 'neighbourhood', 'community'];
const [WIDTH, HEIGHT, GAP] = [390, 844, 28];

const outline = (paint) =>
  Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="22" ${paint}/></svg>`,
  );

const framed = (name) =>
  sharp(`screenshots/390-light-en/${name}.png`)
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#E3D8C6" stroke-width="2"') },
    ])
    .toBuffer();

const pictures = await Promise.all(SCREENS.map(framed));
const width = SCREENS.length * (WIDTH + GAP) - GAP;
await sharp({ create: { width, height: HEIGHT, channels: 4, background: 'transparent' } })
  .composite(pictures.map((input, n) => ({ input, left: n * (WIDTH + GAP), top: 0 })))
  .png({ palette: true })
  .toFile('docs/screens.png');
