import { writeFile } from 'node:fs/promises';
import QrCode from 'qrcode';
import sharp from 'sharp';

const WIDTH_PX = 640;
const HEIGHT_PX = 480;
const Y4M_HEADER = `YUV4MPEG2 W${WIDTH_PX} H${HEIGHT_PX} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
const BLANK_LUMA_PLANE = Buffer.alloc(WIDTH_PX * HEIGHT_PX, 128);
const NEUTRAL_CHROMA_PLANES = Buffer.alloc((WIDTH_PX * HEIGHT_PX) / 2, 128);

const RECEIPT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="280" height="420">
  <rect width="280" height="420" fill="white"/>
  <path d="M70 50h140M30 130h220M30 170h220M30 210h220M150 300h100" stroke="black" stroke-width="12"/>
</svg>`;

/** Sets the picture of Chromium's fake camera, also while a page has the camera open. */
export interface FakeCamera {
  chromiumArguments: string[];
  showQrCode(text: string): Promise<void>;
  /** Shows `image` in greyscale. Defaults to a drawing of a receipt. */
  showPhoto(image?: Buffer): Promise<void>;
  showBlankFrame(): Promise<void>;
}

export async function createFakeCamera(videoPath: string): Promise<FakeCamera> {
  // Chromium keeps reading the open file, so it is overwritten without truncation.
  function writeFrame(lumaPlane: Buffer, flag = 'r+'): Promise<void> {
    const video = Buffer.concat([Buffer.from(Y4M_HEADER), lumaPlane, NEUTRAL_CHROMA_PLANES]);
    return writeFile(videoPath, video, { flag });
  }

  async function showPhoto(image: Buffer = Buffer.from(RECEIPT_SVG)): Promise<void> {
    const lumaPlane = await sharp(image)
      .flatten({ background: 'white' })
      .resize(WIDTH_PX, HEIGHT_PX, { fit: 'contain', withoutEnlargement: true, background: 'gray' })
      .greyscale()
      .raw()
      .toBuffer();
    await writeFrame(lumaPlane);
  }

  await writeFrame(BLANK_LUMA_PLANE, 'w');
  return {
    chromiumArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    showQrCode: async (text) => showPhoto(await QrCode.toBuffer(text, { width: 300 })),
    showPhoto,
    showBlankFrame: () => writeFrame(BLANK_LUMA_PLANE),
  };
}
