import { useMutation } from '@tanstack/react-query'

import { useAdapters } from '@/context/AdaptersContext'
import { useApiQuery } from '@/hooks/useApiQuery'
import { t } from '@/lang/i18n'
import { showErrorToast, showToast } from '@/utils/toast'

export const useEntitlement = () => {
  const { subscriptions } = useAdapters()
  const query = useApiQuery(['entitlement'], () => subscriptions.getEntitlement())
  const callbacks = {
    onSuccess: () => query.refetch().then(() => showToast(t('settings.plan.updated'))),
    onError: showErrorToast,
  }
  const purchase = useMutation({
    mutationFn: (planId: string) => subscriptions.purchase(planId),
    ...callbacks,
  })
  const restore = useMutation({ mutationFn: () => subscriptions.restore(), ...callbacks })
  return { query, purchase, restore }
}
