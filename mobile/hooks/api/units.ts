import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import type { ListUnitsParams } from '@/services/generated/api.schemas'
import { getUnit, listUnits } from '@/services/generated/units'

export const useUnits = (params: ListUnitsParams) =>
  usePagedQuery(['units', params], (cursor, options) => listUnits({ ...params, cursor }, options))

export const useUnit = (id: string) => useApiQuery(['unit', id], (options) => getUnit(id, options))
