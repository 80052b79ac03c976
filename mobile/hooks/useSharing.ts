import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAdapters } from '@/context/AdaptersContext'
import { useRequestContext } from '@/hooks/useRequestContext'
import { t } from '@/lang/i18n'
import type { RequestOptions } from '@/services/httpClient'
import { showErrorToast, showToast } from '@/utils/toast'

type FetchDocument = (options: RequestOptions) => Promise<{ html: string; file_name: string }>

interface Download {
  fetchFile: (options: RequestOptions) => Promise<unknown>
  fileName: string
  mimeType: string
}

/** Fetches a document's HTML, turns it into a PDF and opens the share sheet. */
export const useSharePdf = (): UseMutationResult<void, unknown, FetchDocument> => {
  const { sharing } = useAdapters()
  const { headers } = useRequestContext()
  return useMutation({
    mutationFn: async (fetchDocument) => {
      const { html, file_name } = await fetchDocument({ headers })
      await sharing.shareHtmlAsPdf(html, file_name)
    },
    onError: showErrorToast,
  })
}

/** Downloads a file and opens the share sheet, from which it can also be saved. */
export const useShareDownload = (): UseMutationResult<void, unknown, Download> => {
  const { sharing } = useAdapters()
  const { headers } = useRequestContext()
  return useMutation({
    mutationFn: async ({ fetchFile, fileName, mimeType }) => {
      const content = (await fetchFile({ headers, responseType: 'arraybuffer' })) as ArrayBuffer
      await sharing.shareFile(new Uint8Array(content), fileName, mimeType)
    },
    onError: showErrorToast,
  })
}

export const useCopyText = (): ((text: string) => void) => {
  const { sharing } = useAdapters()
  return (text) => void sharing.copyText(text).then(() => showToast(t('common.copied')), showErrorToast)
}
