// Draws the app's icon and splash image from the paw print.
import sharp from 'sharp';
import { PAW_PATH } from '../apps/mobile/src/ui/paw-path';
import { LIGHT } from '../apps/mobile/src/ui/tokens';

function draw(name: string, fill: string, scale: number) {
  const paw = `<path d="${PAW_PATH}" fill="${fill}" transform="translate(50 50) rotate(12) scale(${scale}) translate(-50 -51)"/>`;
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${paw}</svg>`,
    ),
  );
  if (name === 'icon') image.flatten({ background: LIGHT.accent });
  return image.png().toFile(`apps/mobile/assets/${name}.png`);
}

await draw('icon', LIGHT.paper, 0.7);
await draw('paw', LIGHT.accent, 0.5);
