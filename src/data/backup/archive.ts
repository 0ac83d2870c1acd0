/** A backup's container: a ZIP file whose manifest has a checksum for each file in it. */
import { strFromU8, strToU8, Zip, ZipDeflate } from 'fflate';
import * as z from 'zod';

import { causeOf } from '@/lib/errors';
import type { Append, PickedFile, Sha256 } from '@/services/documents';

import { listZip, type ZipEntry } from './unzip';

const MANIFEST = 'loafclock.json';
const FORMAT = 'loafclock-backup';
const VERSION = 1;

/** A plain ZIP file has room for a little more than the first two. */
const MOST_BYTES = 4_000_000_000;
const MOST_FILES = 65_000;
const MOST_BYTES_A_FILE = 100_000_000;

export class BackupRefusal extends Error {
  constructor(
    readonly reason: 'foreign' | 'damaged' | 'newer' | 'oversized',
    detail = '',
  ) {
    super(detail);
  }
}

export interface ArchiveWriter {
  add(name: string, bytes: Uint8Array): Promise<void>;
  addJson(name: string, value: unknown): Promise<void>;
  finish(createdAt: number): Promise<void>;
}

export function createArchive(append: Append, sha256: Sha256): ArchiveWriter {
  const files = new Map<string, string>();
  const chunks: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function flush(): void {
    for (const chunk of chunks.splice(0)) {
      size += chunk.length;
      if (size > MOST_BYTES || files.size > MOST_FILES) throw new BackupRefusal('oversized');
      append(chunk);
    }
  }

  async function add(name: string, bytes: Uint8Array): Promise<void> {
    files.set(name, await sha256(bytes));
    // Photos don't compress, hence level 0. Java's ZIP reader refuses a streamed entry that is only stored.
    const entry = new ZipDeflate(name, { level: 0 });
    zip.add(entry);
    entry.push(bytes, true);
    flush();
  }

  const addJson = (name: string, value: unknown): Promise<void> =>
    add(name, strToU8(JSON.stringify(value)));

  return {
    add,
    addJson,
    async finish(createdAt) {
      await addJson(MANIFEST, {
        format: FORMAT,
        version: VERSION,
        createdAt,
        files: Object.fromEntries(files),
      });
      zip.end();
      flush();
    },
  };
}

export interface Archive {
  createdAt: number;
  has(name: string): boolean;
  namesIn(folder: string): string[];
  /** Refuses a file that is missing or doesn't match its checksum. */
  read(name: string): Promise<Uint8Array>;
  readJson<Value>(name: string, schema: z.ZodType<Value>): Promise<Value>;
}

const label = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
const manifestSchema = label.extend({
  createdAt: z.int(),
  files: z.record(z.string(), z.string()),
});

export async function openArchive(file: PickedFile, sha256: Sha256): Promise<Archive> {
  const entries = await listEntries(file);
  // A backup that was unpacked and zipped again has gained a folder around it.
  const manifestEntry = entries.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`));
  if (!manifestEntry) throw new BackupRefusal('foreign');
  const root = manifestEntry.name.slice(0, -MANIFEST.length);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));

  const manifest = await bytesOf(manifestEntry);
  if (parse(MANIFEST, manifest, label).version > VERSION) throw new BackupRefusal('newer');
  const { createdAt, files } = parse(MANIFEST, manifest, manifestSchema);

  async function read(name: string): Promise<Uint8Array> {
    const entry = byName.get(root + name);
    const bytes = entry && (await bytesOf(entry));
    if (!bytes || (await sha256(bytes)) !== files[name]) throw new BackupRefusal('damaged', name);
    return bytes;
  }

  return {
    createdAt,
    has: (name) => name in files,
    namesIn: (folder) => Object.keys(files).filter((name) => name.startsWith(`${folder}/`)),
    read,
    readJson: async (name, schema) => parse(name, await read(name), schema),
  };
}

async function listEntries(file: PickedFile): Promise<ZipEntry[]> {
  if (file.size > MOST_BYTES) throw new BackupRefusal('oversized');
  if (strFromU8(await file.read(0, 2)) !== 'PK') throw new BackupRefusal('foreign');
  return listZip(file).catch(refuseAsDamaged);
}

async function bytesOf(entry: ZipEntry): Promise<Uint8Array> {
  if (entry.size > MOST_BYTES_A_FILE) throw new BackupRefusal('oversized');
  return entry.read().catch(refuseAsDamaged);
}

function parse<Value>(name: string, bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    const where = error instanceof z.ZodError ? error.issues[0]?.path.join('.') : causeOf(error);
    throw new BackupRefusal('damaged', `${name}: ${where}`);
  }
}

function refuseAsDamaged(error: unknown): never {
  throw new BackupRefusal('damaged', causeOf(error));
}
