import { nativeImageManipulator, nativeImagePicker } from '../../../../test/phone/expoModules';
import { File, Paths } from 'expo-file-system';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { createManipulatorContext } from '../../../../test/phone/imageManipulator';
import { photoSource } from './photoSource';
import { photoStorage } from './photoStorage';
import { system } from '../system/system';

const LOCAL_PATH = 'user-1/photo-1.jpg';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } }).jpeg();
}

function compressBytes(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'original');
  file.write(bytes);
  return photoSource.compress(file.uri);
}

async function savePhoto() {
  const photo = await compressBytes(await createImage(80, 60).toBuffer());
  await photoStorage.save(LOCAL_PATH, photo);
  return photo;
}

beforeAll(() => {
  nativeImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});

test('a 4000x3000 photo with EXIF orientation 6 becomes 1200x1600 without GPS tags', async () => {
  const original = createImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const photo = await compressBytes(await original.toBuffer());
  const { width, height, exif } = await sharp(
    Buffer.from(new File(photo.uri).bytesSync()),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a small photo is not enlarged', async () => {
  const photo = await compressBytes(await createImage(800, 600).toBuffer());
  expect(photo).toMatchObject({ widthPx: 800, heightPx: 600 });
});

test('a noisy photo is compressed to at most 1.5 MB', async () => {
  const raw = { width: 1600, height: 1600, channels: 3 } as const;
  const original = await sharp(randomBytes(1600 * 1600 * 3), { raw })
    .jpeg({ quality: 80 })
    .toBuffer();
  expect(original.length).toBeGreaterThan(1_500_000);
  expect((await compressBytes(original)).bytes).toBeLessThanOrEqual(1_500_000);
});

test('a file that is not an image is refused', async () => {
  await expect(compressBytes(Buffer.from('plain text'))).rejects.toThrow('unsupported image');
});

test('a saved photo is in the document directory', async () => {
  const photo = await savePhoto();
  expect(await photoStorage.getDisplayUri(LOCAL_PATH)).toContain(Paths.document.uri);
  expect((await photoStorage.readBytes(LOCAL_PATH)).byteLength).toBe(photo.bytes);
});

test('removing a photo is idempotent', async () => {
  await savePhoto();
  await photoStorage.remove(LOCAL_PATH);
  await photoStorage.remove(LOCAL_PATH);
  await expect(photoStorage.readBytes(LOCAL_PATH)).rejects.toThrow();
});

test('a wipe deletes the photos', async () => {
  await savePhoto();
  await system.deleteAllFiles();
  await expect(photoStorage.readBytes(LOCAL_PATH)).rejects.toThrow();
});

test('a cancelled gallery choice resolves to null', async () => {
  nativeImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoSource.pickFromGallery()).toBeNull();
});

test('a choice that outlived the activity is recovered', async () => {
  nativeImagePicker.getPendingResultAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic' }],
  });
  expect(await photoSource.getPendingPick()).toBe('file:///a.heic');
});
