import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export interface LocalFile {
  uri: string
  name: string
  mimeType: string
}

export interface FilesAdapter {
  /** Resolves to null when the user cancels. */
  pickDocument: (mimeTypes?: string[]) => Promise<LocalFile | null>
  /** Does not read the file, which may be larger than the app's memory. */
  getByteCount: (file: LocalFile) => Promise<number>
  createUploadPart: (file: LocalFile) => Promise<Blob>
}

export const files: FilesAdapter = {
  pickDocument: async (mimeTypes) => {
    const { assets } = await getDocumentAsync({ type: mimeTypes ?? '*/*' })
    const asset = assets?.[0]
    return asset
      ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? 'application/octet-stream' }
      : null
  },
  getByteCount: async ({ uri }) => new File(uri).size,
  // React Native's FormData streams a file from this descriptor, which the generated client types as a Blob.
  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }) as unknown as Blob,
}
