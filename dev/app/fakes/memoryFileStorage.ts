import type { FileStorageAdapter } from '@/adapters/fileStorage'
import { requireValue } from '@/utils/requireValue'

const TEMPORARY_DIRECTORY = 'file:///cache/attachments/'

/** `cachedFiles` holds the purgeable files by URI, and `storedFiles` the document directory by name. */
export const createMemoryFileStorage = (
  cachedFiles: Map<string, BlobPart>,
  storedFiles: Map<string, string>,
): FileStorageAdapter => ({
  readBytes: async (uri) =>
    new Uint8Array(await new Blob([requireValue(cachedFiles.get(uri), `file ${uri}`)]).arrayBuffer()),
  writeStoredFile: async (name, text) => void storedFiles.set(name, text),
  readStoredFile: async (name) => requireValue(storedFiles.get(name), `stored file ${name}`),
  deleteStoredFile: async (name) => void storedFiles.delete(name),
  writeTemporaryFile: async (name, content) => {
    cachedFiles.set(TEMPORARY_DIRECTORY + name, content.slice())
    return TEMPORARY_DIRECTORY + name
  },
  deleteTemporaryFiles: async () =>
    [...cachedFiles.keys()]
      .filter((uri) => uri.startsWith(TEMPORARY_DIRECTORY))
      .forEach((uri) => cachedFiles.delete(uri)),
})
