import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

/** Writes a picture's pixels, and only those, to a JPEG in the cache. It is never enlarged. */
export async function encodeJpeg(sourceUri: string, longestSide: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = longestSide / Math.max(original.width, original.height);
  if (scale < 1) context.resize({ width: Math.round(original.width * scale) });
  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  } finally {
    // A decoded photo takes some 50 MB, which shouldn't wait for the garbage collector.
    for (const held of [resized, original, context]) held.release();
  }
}
