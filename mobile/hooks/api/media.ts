import type { LocalFile } from '@/adapters/files'
import { useAdapters } from '@/context/AdaptersContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import { uploadMedia } from '@/services/generated/media'

export const useUploadMedia = () => {
  const { files } = useAdapters()
  return useApiMutation(async (file: LocalFile, options) =>
    uploadMedia({ file: await files.createUploadPart(file) }, options),
  )
}
