/**
 * Reads a ZIP file by its directory, an entry at a time. fflate's own readers won't do: one needs the
 * whole file in memory, and the other looks for signatures, which turn up inside JPEGs by chance.
 */
import { inflateSync, strFromU8 } from 'fflate';

import type { PickedFile } from '@/services/documents';

export interface ZipEntry {
  name: string;
  /** The larger of its packed and unpacked sizes. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** Byte offsets of the fields that we need in each of ZIP's three kinds of header. */
const END = {
  signature: 0x06054b50,
  count: 10,
  directoryStart: 16,
  length: 22,
  longestComment: 65_535,
};
const LISTING = {
  method: 10,
  packedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  start: 42,
  length: 46,
};
const LOCAL = { nameLength: 26, extraLength: 28, length: 30 };
const STORED = 0;

/** Reads a header, whose numbers are two or four bytes long. It throws past the end of the file. */
async function header(
  file: PickedFile,
  start: number,
  length: number,
): Promise<Record<'short' | 'long', (offset: number) => number>> {
  const bytes = await file.read(start, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    short: (offset) => view.getUint16(offset, true),
    long: (offset) => view.getUint32(offset, true),
  };
}

async function findDirectory(file: PickedFile): Promise<{ start: number; count: number }> {
  const length = Math.min(file.size, END.length + END.longestComment);
  const tail = await header(file, file.size - length, length);
  for (let at = length - END.length; at >= 0; at--) {
    if (tail.long(at) !== END.signature) continue;
    return { start: tail.long(at + END.directoryStart), count: tail.short(at + END.count) };
  }
  throw new Error('its end is missing');
}

export async function listZip(file: PickedFile): Promise<ZipEntry[]> {
  const directory = await findDirectory(file);
  const entries: ZipEntry[] = [];
  let at = directory.start;

  while (entries.length < directory.count) {
    const { short, long } = await header(file, at, LISTING.length);
    entries.push({
      name: strFromU8(await file.read(at + LISTING.length, short(LISTING.nameLength))),
      size: Math.max(long(LISTING.size), long(LISTING.packedSize)),
      async read() {
        const local = await header(file, long(LISTING.start), LOCAL.length);
        const skipped =
          LOCAL.length + local.short(LOCAL.nameLength) + local.short(LOCAL.extraLength);
        const packed = await file.read(long(LISTING.start) + skipped, long(LISTING.packedSize));
        if (short(LISTING.method) === STORED) return packed;
        return inflateSync(packed, { out: new Uint8Array(long(LISTING.size)) });
      },
    });
    at +=
      LISTING.length +
      short(LISTING.nameLength) +
      short(LISTING.extraLength) +
      short(LISTING.commentLength);
  }
  return entries;
}
