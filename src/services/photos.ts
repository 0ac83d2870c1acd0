import type { PhotoFile } from '@/lib/log/photos';

export interface Size {
  width: number;
  height: number;
}

/** Each gives the URIs of what was picked, which is nothing if the baker cancels. */
export interface PhotoPicker {
  fromCamera(): Promise<string[] | 'denied'>;
  fromLibrary(most: number): Promise<string[]>;
  /** What was picked after Android had killed the app behind the camera. */
  recover(): Promise<string[]>;
  /** Removes the picker's own copy, which may say where it was taken. */
  discard(uri: string): void;
}

export interface PhotoFolder {
  /** Stores a picture as a fresh JPEG, which carries none of the original's tags. */
  addJpeg(sourceUri: string, file: PhotoFile): Promise<Size>;
  uriOf(name: string): string;
  has(name: string): boolean;
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file isn't there. */
  remove(name: string): Promise<void>;
}
