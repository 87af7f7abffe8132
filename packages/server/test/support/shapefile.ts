// Writes small zipped polyline shapefiles, following ESRI's Shapefile Technical
// Description and the dBASE III file layout.
import { zipSync } from 'fflate';

export interface LineFeature {
  /** [longitude, latitude] pairs. */
  positions: number[][];
  properties: Record<string, string | number>;
}

const POLYLINE = 3;
const FIELD_WIDTH = 40;

function encodeShape({ positions }: LineFeature, index: number) {
  const record = Buffer.alloc(56 + positions.length * 16);
  record.writeInt32BE(index + 1, 0);
  record.writeInt32BE((record.length - 8) / 2, 4); // Length in 16-bit words.
  record.writeInt32LE(POLYLINE, 8);
  record.writeInt32LE(1, 44); // Part count.
  record.writeInt32LE(positions.length, 48);
  for (const [valueIndex, value] of positions.flat().entries()) {
    record.writeDoubleLE(value, 56 + valueIndex * 8);
  }
  return record;
}

function encodeShp(features: LineFeature[]) {
  const file = Buffer.concat([Buffer.alloc(100), ...features.map(encodeShape)]);
  file.writeInt32BE(9994, 0); // File code.
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28); // Version.
  file.writeInt32LE(POLYLINE, 32);
  return file;
}

function encodeDbf(features: LineFeature[]) {
  const fields = Object.entries(features[0]?.properties ?? {});
  const header = Buffer.alloc(32);
  header.writeUInt8(3, 0); // Version.
  header.writeUInt32LE(features.length, 4);
  header.writeUInt16LE(33 + fields.length * 32, 8); // Header length.
  header.writeUInt16LE(1 + fields.length * FIELD_WIDTH, 10); // Record length.
  const descriptors = fields.map(([name, value]) => {
    const descriptor = Buffer.alloc(32);
    descriptor.write(name, 0);
    descriptor.write(typeof value === 'number' ? 'N' : 'C', 11);
    descriptor.writeUInt8(FIELD_WIDTH, 16);
    return descriptor;
  });
  const records = features.map(
    ({ properties }) =>
      ' ' +
      fields
        .map(([name]) => String(properties[name]).padEnd(FIELD_WIDTH))
        .join('')
  );
  return Buffer.concat([
    header,
    ...descriptors,
    Buffer.from(`\r${records.join('')}\x1a`),
  ]);
}

export function createShapefileZip(name: string, features: LineFeature[]) {
  return Buffer.from(
    zipSync({
      [`${name}.shp`]: encodeShp(features),
      [`${name}.dbf`]: encodeDbf(features),
    })
  );
}
