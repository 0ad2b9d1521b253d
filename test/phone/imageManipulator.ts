import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Stands in for expo-image-manipulator's native context, which also decodes images upright. */
export function createManipulatorContext(uri: string) {
  const pipeline = sharp(Buffer.from(new File(uri).bytesSync())).autoOrient();

  async function saveAsync({ compress }: { compress: number }) {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.write(
      await pipeline
        .clone()
        .jpeg({ quality: compress * 100 })
        .toBuffer(),
    );
    return { uri: file.uri };
  }

  return {
    resize(size: { width: number; height: number }) {
      pipeline.resize({ ...size, fit: 'fill' });
      return this;
    },
    async renderAsync() {
      const { info } = await pipeline.clone().raw().toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, saveAsync, release: jest.fn() };
    },
    release: jest.fn(),
  };
}
