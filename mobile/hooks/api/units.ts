import { useMutation } from '@tanstack/react-query'

import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import { useRequestContext } from '@/hooks/useRequestContext'
import type {
  CreateUnitsRequest,
  ListPayerChangesParams,
  ListUnitsParams,
  PatchedUpdateUnitRequest,
} from '@/services/generated/api.schemas'
import { cancelPayerChange, listPayerChanges } from '@/services/generated/payer-changes'
import {
  createUnit,
  createUnits,
  deleteUnit,
  getUnit,
  listUnits,
  previewUnits,
  updateUnit,
} from '@/services/generated/units'
import type { RequestOptions } from '@/services/httpClient'
import { fetchAllPages, MAX_PAGE_SIZE } from '@/services/pages'
import { showErrorToast } from '@/utils/toast'

export const useUnits = (params: ListUnitsParams) =>
  usePagedQuery(['units', params], (cursor, options) => listUnits({ ...params, cursor }, options))

export const useUnit = (id: string) => useApiQuery(['unit', id], (options) => getUnit(id, options))

const fetchPropertyUnits = (property: string, options: RequestOptions) =>
  fetchAllPages((cursor) => listUnits({ property, cursor, page_size: MAX_PAGE_SIZE }, options))

export const useAllUnits = (property: string) =>
  useApiQuery(['allUnits', property], (options) => fetchPropertyUnits(property, options))

/** Loads every unit of a property on demand. */
export const useFetchPropertyUnits = () => {
  const { headers } = useRequestContext()
  return useMutation({
    mutationFn: (property: string) => fetchPropertyUnits(property, { headers }),
    onError: showErrorToast,
  })
}

export const useCreateUnit = () => useApiMutation(createUnit)

export const useUnitsPreview = (body: CreateUnitsRequest | null) =>
  usePreviewQuery('units', body, previewUnits)

export const useCreateUnits = () => useApiMutation(createUnits)

export const useUpdateUnit = (id: string) =>
  useApiMutation((body: PatchedUpdateUnitRequest, options) => updateUnit(id, body, options))

export const useDeleteUnit = () => useApiMutation(deleteUnit)

export const usePayerChanges = (params: ListPayerChangesParams) =>
  usePagedQuery(['payerChanges', params], (cursor, options) =>
    listPayerChanges({ ...params, cursor }, options),
  )

export const useCancelPayerChange = () => useApiMutation(cancelPayerChange)
