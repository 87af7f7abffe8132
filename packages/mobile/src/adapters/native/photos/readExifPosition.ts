import { read } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { ExifParserFactory } from 'ts-exif-parser';
import { z } from 'zod';
import type { Position } from '../../../domain/position';

/** Metadata precedes the pixel data, which can be tens of megabytes. */
const HEADER_BYTE_COUNT = 256 * 1024;

const positionSchema = z
  .object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  })
  // Android redacts a position by overwriting it with zeros.
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0);

/** Resolves to null unless the image is a JPEG with a valid position. */
export async function readExifPosition(
  imageUri: string
): Promise<Position | null> {
  try {
    const header = await read(imageUri, HEADER_BYTE_COUNT, 0, 'base64');
    const { buffer } = new Uint8Array(toByteArray(header));
    // Without its second argument, the library finds the global object with eval.
    const { tags } = ExifParserFactory.create(buffer, globalThis).parse();
    return positionSchema.parse({
      lat: tags?.GPSLatitude,
      lon: tags?.GPSLongitude,
    });
  } catch {
    return null;
  }
}
