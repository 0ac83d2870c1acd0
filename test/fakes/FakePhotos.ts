import { createHash } from 'node:crypto';

export const sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');

export class FakePhotoPicker {
  isCameraDenied = false;
  /** How many the baker picks from the library, whatever the limit. */
  chooses = 1;
  /** While true, the camera never returns, and holds its picture for the next launch. */
  killsApp = false;
  /** The picker's own copies. */
  copies = new Set();
  #held = [];
  #count = 0;

  #pick(count) {
    const uris = Array.from({ length: count }, () => `cache/IMG_${++this.#count}.heic`);
    for (const uri of uris) this.copies.add(uri);
    return uris;
  }

  fromCamera = async () => {
    if (this.isCameraDenied) return 'denied';
    if (!this.killsApp) return this.#pick(1);
    this.#held = this.#pick(1);
    return new Promise(() => {});
  };
  fromLibrary = async () => this.#pick(this.chooses);
  recover = async () => this.#held.splice(0);
  discard = (uri) => void this.copies.delete(uri);
}

export class FakePhotoFolder {
  files = new Map();
  failsOn = (_name) => false;

  get names() {
    return [...this.files.keys()].sort();
  }

  async addJpeg(sourceUri, { name, longestSide }) {
    // Real JPEGs can hold ZIP signatures by chance, so these always do.
    await this.write(
      name,
      new TextEncoder().encode(`PK\x03\x04 PK\x07\x08 ${sourceUri} at ${longestSide}`),
    );
    return { width: longestSide, height: longestSide * 0.75 };
  }

  uriOf = (name) => `file:///photos/${name}`;
  has = (name) => this.files.has(name);

  async read(name) {
    return Uint8Array.from(this.files.get(name));
  }

  async write(name, bytes) {
    if (this.failsOn(name)) throw new Error('No space left on device');
    this.files.set(name, [...bytes]);
  }

  async remove(name) {
    if (this.failsOn(name)) throw new Error('Input/output error');
    this.files.delete(name);
  }
}

export class FakeDocuments {
  /** The last file shared, and the bytes of the one that the baker picks next. */
  shared;
  toPick = null;
  /** The size of the biggest piece written or read at once. */
  largestPiece = 0;

  async share(name, fill) {
    const pieces = [];
    await fill((bytes) => pieces.push(this.#measured(bytes)));
    this.shared = { name, bytes: new Uint8Array(Buffer.concat(pieces)) };
  }

  async shareText(text) {
    this.shared = { text };
  }

  async pick() {
    const bytes = this.toPick;
    const read = async (offset, length) => this.#measured(bytes.slice(offset, offset + length));
    return bytes && { size: bytes.length, read, close() {} };
  }

  #measured(bytes) {
    this.largestPiece = Math.max(this.largestPiece, bytes.length);
    return bytes;
  }
}
