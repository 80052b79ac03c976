import type { LocalFile } from '@/adapters/files'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useFileSender } from '@/hooks/useFileSender'
import { uploadMedia } from '@/services/generated/media'

export const useUploadMedia = () => {
  const sendFile = useFileSender(uploadMedia)
  return useApiMutation((file: LocalFile, options) => sendFile({ file }, options))
}
