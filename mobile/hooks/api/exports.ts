import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useRequestContext } from '@/hooks/useRequestContext'
import { createExportLink } from '@/services/generated/exports'
import { requireValue } from '@/utils/requireValue'
import { showErrorToast } from '@/utils/toast'

/** Creates a link to the portfolio's archive. It sends no idempotency key, since a replay omits the URL. */
export const useExportLink = (
  handleUrl: (url: string) => unknown,
): UseMutationResult<void, unknown, void> => {
  const { headers } = useRequestContext()
  return useMutation({
    mutationFn: async () => {
      const { url } = await createExportLink({ headers })
      await handleUrl(requireValue(url, 'url'))
    },
    onError: showErrorToast,
  })
}
