/** Above a 48-megapixel RAW file and a 200-megapixel camera. */
export const MAX_PICKED_BYTES = 150_000_000;
export const MAX_PICKED_PIXELS = 210_000_000;

export const JPEG_QUALITY = { full: 0.88, medium: 0.8, small: 0.78 };

export type PhotoSource = 'library' | 'camera';
