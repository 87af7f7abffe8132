import { read } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { load as loadTags } from 'exifreader';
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

/** Resolves to null when the position is absent, invalid or unreadable. */
export async function readExifPosition(
  imageUri: string
): Promise<Position | null> {
  try {
    const header = await read(imageUri, HEADER_BYTE_COUNT, 0, 'base64');
    const { gps } = loadTags(toByteArray(header), {
      expanded: true,
      includeTags: { gps: true },
    });
    return positionSchema.parse({ lat: gps?.Latitude, lon: gps?.Longitude });
  } catch {
    return null;
  }
}
