import type { FileStorageAdapter } from '@/adapters/fileStorage'

const getFileHandle = async (name: string) =>
  (await navigator.storage.getDirectory()).getFileHandle(name, { create: true })

/** Stores files in the browser's origin private file system. */
export const browserFileStorage: FileStorageAdapter = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  writeStoredFile: async (name, text) => {
    const stream = await (await getFileHandle(name)).createWritable()
    await stream.write(text)
    await stream.close()
  },
  readStoredFile: async (name) => (await (await getFileHandle(name)).getFile()).text(),
  deleteStoredFile: async (name) => (await navigator.storage.getDirectory()).removeEntry(name),
  writeTemporaryFile: async (_name, content) => URL.createObjectURL(new Blob([content.slice()])),
  deleteTemporaryFiles: async () => undefined,
}
