export interface PickedFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export type Append = (bytes: Uint8Array) => void;

/** Files that leave the app or come into it. Both go piece by piece, since a backup can be huge. */
export interface Documents {
  /** Makes a ZIP file of what `fill` appends, and offers it on the share sheet. */
  share(name: string, fill: (append: Append) => Promise<void>): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Null if the baker cancels. */
  pick(): Promise<PickedFile | null>;
}

export type Sha256 = (bytes: Uint8Array) => Promise<string>;
