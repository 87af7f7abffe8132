import { readFile } from 'node:fs/promises';
import type { StreetsRepository } from '../streets.repository.js';
import { parseAddrfeat } from './parse-addrfeat.js';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

interface ImportOptions {
  streets: StreetsRepository;
  /** A download URL in which {county} stands for the FIPS code. */
  urlTemplate: string;
  reportProgress: (message: string) => void;
}

async function readArchive(
  source: string,
  { urlTemplate, reportProgress }: ImportOptions
): Promise<Buffer> {
  if (/\.zip$/i.test(source)) {
    return readFile(source);
  }
  if (!/^\d{5}$/.test(source)) {
    throw new Error('expected a .zip path or a 5-digit county FIPS code');
  }
  const url = urlTemplate.replaceAll('{county}', source);
  reportProgress(`downloading ${url}`);
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Replaces one county's streets. `source` is a zip path or a FIPS code. */
export async function importSource(
  source: string,
  options: ImportOptions
): Promise<void> {
  const { streets, reportProgress } = options;
  const { county, segments } = await parseAddrfeat(
    await readArchive(source, options)
  );
  await streets.replaceCounty(county, segments, insertedCount => {
    reportProgress(`${insertedCount}/${segments.length} segments`);
  });
  reportProgress(`imported county ${county}`);
}
