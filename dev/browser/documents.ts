import type { Documents } from '@/services/documents';

export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

/** A download stands in for the share sheet. */
function download(name: string, parts: BlobPart[]): void {
  const href = URL.createObjectURL(new Blob(parts));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
export const browserDocuments: Documents = {
  async share(name, fill) {
    const parts: Blob[] = [];
    await fill((bytes) => parts.push(new Blob([new Uint8Array(bytes)])));
    download(name, parts);
  },

  shareText: async (text) => download('recipe.txt', [text]),

  async pick() {
    const [file] = await chooseFiles({});
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },
};
