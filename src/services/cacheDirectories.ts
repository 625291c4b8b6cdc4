import { Directory, Paths } from 'expo-file-system';

/** Every subdirectory of the cache directory that holds the user's data. */
export const CACHE_DIRECTORY_NAMES = {
  exports: 'Exports',
  sharedImages: 'SharedImages',
  // expo-document-picker chooses this name, on both platforms.
  pickedFiles: 'DocumentPicker',
} as const;

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
