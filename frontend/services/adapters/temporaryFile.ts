import { Directory, File, Paths } from 'expo-file-system';

/** Manages one cached file at a time. It lasts until the next one, `deleteFile` or a relaunch. */
export function createTemporaryFileStore(directoryName: string) {
  const directory = new Directory(Paths.cache, directoryName);

  function deleteFile(): Promise<void> {
    if (directory.exists) directory.delete();
    return Promise.resolve();
  }

  /** Deletes the previous file, and resolves with the location of the next one. */
  async function prepareFile(name: string): Promise<File> {
    await deleteFile();
    directory.create();
    return new File(directory, name);
  }

  void deleteFile();
  return { deleteFile, prepareFile };
}
