import type { FilesAdapter, LocalFile } from '@/adapters/files'
import { UploadLimit } from '@/services/generated/api.schemas'

export const MAX_UPLOAD_BYTES = UploadLimit.megabytes * 1024 * 1024

export class FileTooLargeError extends Error {}

/** Rejects a file that the server would refuse. Its refusal can close the connection, which looks like being offline. */
export const checkUploadSize = async (files: FilesAdapter, file: LocalFile): Promise<void> => {
  const byteCount = await files.getByteCount(file)
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new FileTooLargeError(`file must have at most ${MAX_UPLOAD_BYTES} bytes, got ${byteCount}`)
  }
}
