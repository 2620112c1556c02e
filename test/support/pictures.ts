import sharp from 'sharp';

/** Written into the EXIF of `cameraPhoto`, and so must never be found anywhere else. */
export const EXIF_MARKER = 'MarkerCamera';

/** A picture whose left half is `colour` and whose right half is white. */
export function picture({ width = 640, height = 480, colour = '#c0582b' } = {}) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: colour } }).extend({
    right: width / 2,
    background: 'white',
  });
}

/** As a phone's camera saves it: lying on its side, with a position. Upright, its top is `colour`. */
export function cameraPhoto(options) {
  return picture(options)
    .withExif({
      IFD0: { Make: EXIF_MARKER },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 22/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** A small photo as the app prepares it. */
export async function preparedPhoto() {
  const bytes = await picture({ width: 8, height: 6 }).jpeg().toBuffer();
  return { width: 8, height: 6, files: { small: bytes, medium: bytes, full: bytes } };
}

/** With the grain that makes a real photo slow to code and large to store. */
export const noisyPhoto = (width, height) =>
  sharp({
    create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 12 } },
  })
    .jpeg({ quality: 85 })
    .toBuffer();
