import { Directory, File, Paths } from 'expo-file-system'

export interface FileStorageAdapter {
  readBytes: (uri: string) => Promise<Uint8Array>
  /** Stored files are in the document directory, which the system does not purge. */
  writeStoredFile: (name: string, text: string) => Promise<void>
  readStoredFile: (name: string) => Promise<string>
  deleteStoredFile: (name: string) => Promise<void>
  /** Returns the URI of a file in the cache directory. */
  writeTemporaryFile: (name: string, content: Uint8Array) => Promise<string>
  deleteTemporaryFiles: () => Promise<void>
}

const DIRECTORY_NAME = 'attachments'

const getStoredFile = (name: string): File => new File(Paths.document, DIRECTORY_NAME, name)

const writeFile = async (file: File, content: string | Uint8Array): Promise<void> => {
  file.create({ intermediates: true, overwrite: true })
  await file.write(content)
}

const deleteEntry = async (entry: File | Directory): Promise<void> => {
  if (entry.exists) {
    entry.delete()
  }
}

export const fileStorage: FileStorageAdapter = {
  readBytes: (uri) => new File(uri).bytes(),
  writeStoredFile: (name, text) => writeFile(getStoredFile(name), text),
  readStoredFile: (name) => getStoredFile(name).text(),
  deleteStoredFile: (name) => deleteEntry(getStoredFile(name)),
  writeTemporaryFile: async (name, content) => {
    const file = new File(Paths.cache, DIRECTORY_NAME, name)
    await writeFile(file, content)
    return file.uri
  },
  deleteTemporaryFiles: () => deleteEntry(new Directory(Paths.cache, DIRECTORY_NAME)),
}
