import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { phone } from './phone';

const pathOf = (uri) => uri.replace('file://', '');

function cached(module, bytes) {
  const path = join(phone.folder, 'cache', module, randomUUID());
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return `file://${path}`;
}

export const smallPhoto = async (background = 'tan') => ({
  name: 'photo.jpg',
  bytes: await host
    .sharp({ create: { width: 60, height: 40, channels: 3, background } })
    .jpeg()
    .toBuffer(),
});

/** Pickers return the original bytes, tags included, in a folder that the system purges. */
async function pick({ exif: wantsExif }, module = 'ImagePicker') {
  await phone.fetchingPicked;
  // iOS fails the whole selection for one picture that it cannot load.
  if (phone.picked.some(({ bytes }) => !bytes)) {
    phone.picked = [];
    throw new Error('Cannot load representation of type public.jpeg');
  }
  const assets = phone.picked.splice(0).map(({ name, bytes, exif }) => ({
    exif: wantsExif ? exif : undefined,
    uri: cached(module, bytes),
    fileName: name,
    width: 0,
    height: 0,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  launchImageLibraryAsync: (options) =>
    options.selectionLimit > 0 ? pick(options) : Promise.reject(new Error('No limit was set.')),
  launchCameraAsync: pick,
  requestCameraPermissionsAsync: async () => ({ granted: phone.mayUseCamera }),
  getPendingResultAsync: async () => null,
};

export const documentPicker = { getDocumentAsync: (options) => pick(options, 'DocumentPicker') };

export const sharing = {
  shareAsync: async (uri) => void phone.shared.push(readFileSync(pathOf(uri))),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      const image = host.sharp(source.pixels ?? pathOf(source)).autoOrient();
      return {
        resize: ({ width, height }) => image.resize(width, height),
        release: () => undefined,
        async renderAsync() {
          await phone.encoding;
          const { data, info } = await image.png().toBuffer({ resolveWithObject: true });
          const saveAsync = async () => ({
            uri: cached('ImageManipulator', await host.sharp(data).jpeg().toBuffer()),
          });
          return {
            pixels: data,
            width: info.width,
            height: info.height,
            saveAsync,
            release: () => undefined,
          };
        },
      };
    },
  },
};
