import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { listAlerts } from '@/services/generated/alerts'
import type { ListAlertsParams } from '@/services/generated/api.schemas'
import { getDashboard } from '@/services/generated/dashboard'

export const useDashboard = () => useApiQuery(['dashboard'], getDashboard, { meta: { isPinned: true } })

export const useAlerts = (params: ListAlertsParams) =>
  usePagedQuery(['alerts', params], (cursor, options) => listAlerts({ ...params, cursor }, options))
