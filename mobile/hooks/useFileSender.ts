import type { LocalFile } from '@/adapters/files'
import { useAdapters } from '@/context/AdaptersContext'
import type { RequestOptions } from '@/services/httpClient'
import { checkUploadSize } from '@/services/uploadLimit'

export type WithLocalFile<Body> = Omit<Body, 'file'> & { file: LocalFile }

/** Adapts a generated upload function to take a LocalFile, which can be part of a query key. */
export const useFileSender = <Body extends { file: Blob }, Result>(
  sendFile: (body: Body, options: RequestOptions) => Promise<Result>,
) => {
  const { files } = useAdapters()
  return async (body: WithLocalFile<Body>, options: RequestOptions): Promise<Result> => {
    await checkUploadSize(files, body.file)
    return sendFile({ ...body, file: await files.createUploadPart(body.file) } as unknown as Body, options)
  }
}
