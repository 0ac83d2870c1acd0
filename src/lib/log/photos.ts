export const MOST_PHOTOS = 6;

export interface PhotoFile {
  name: string;
  longestSide: number;
}

export function photoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function thumbnailOf(fileName: string): string {
  return fileName.replace(/\.jpg$/, '.thumb.jpg');
}

/** A photo is kept as two files: the picture and its thumbnail. */
export function filesOf(fileName: string): [PhotoFile, PhotoFile] {
  return [
    { name: fileName, longestSide: 2048 },
    { name: thumbnailOf(fileName), longestSide: 480 },
  ];
}
