import { File } from "expo-file-system";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PX = 512;
const JPEG_QUALITY = 0.85;

async function renderResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_SIDE_PX) return original;
    original.release();
    return await context
      .resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX })
      .renderAsync();
  } finally {
    context.release();
  }
}

/** Encodes the decoded pixels again, so the result has none of the source's metadata, such as its location. */
export async function readResizedJpeg(uri: string): Promise<Uint8Array> {
  const image = await renderResizedImage(uri);
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(result.uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    image.release();
  }
}
