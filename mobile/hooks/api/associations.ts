import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import type {
  BillingReasonRequest,
  EndBudgetRequest,
  PreviewBudgetRequest,
  PreviewCostAllocationRequest,
  UpdateFundRequest,
  UpdateUnitSharesRequest,
} from '@/services/generated/api.schemas'
import {
  createBudget,
  endBudget,
  getBudget,
  getBudgetActuals,
  listBudgets,
  previewBudget,
} from '@/services/generated/budgets'
import {
  cancelCostAllocation,
  createCostAllocation,
  getCostAllocation,
  listCostAllocations,
  previewCostAllocation,
} from '@/services/generated/cost-allocations'
import { listCostShares } from '@/services/generated/cost-shares'
import { getFund, getRecentFundMovements, updateFund } from '@/services/generated/funds'
import { updateUnitShares } from '@/services/generated/properties'

export const useUpdateUnitShares = (propertyId: string) =>
  useApiMutation((body: UpdateUnitSharesRequest, options) => updateUnitShares(propertyId, body, options))

export const useBudgets = (property: string) =>
  usePagedQuery(['budgets', property], (cursor, options) => listBudgets({ property, cursor }, options))

export const useBudget = (id: string) => useApiQuery(['budget', id], (options) => getBudget(id, options))

export const useBudgetActuals = (id: string) =>
  useApiQuery(['budgetActuals', id], (options) => getBudgetActuals(id, options))

export const useBudgetPreview = (body: PreviewBudgetRequest | null) =>
  usePreviewQuery('budget', body, previewBudget)

export const useCreateBudget = () => useApiMutation(createBudget)

export const useEndBudget = (id: string) =>
  useApiMutation((body: EndBudgetRequest, options) => endBudget(id, body, options))

export const useCostAllocations = (property: string) =>
  usePagedQuery(['costAllocations', property], (cursor, options) =>
    listCostAllocations({ property, cursor }, options),
  )

export const useCostAllocation = (id: string) =>
  useApiQuery(['costAllocation', id], (options) => getCostAllocation(id, options))

export const useCostAllocationPreview = (body: PreviewCostAllocationRequest | null) =>
  usePreviewQuery('costAllocation', body, previewCostAllocation)

export const useCreateCostAllocation = () => useApiMutation(createCostAllocation)

export const useCancelCostAllocation = (id: string) =>
  useApiMutation((body: BillingReasonRequest, options) => cancelCostAllocation(id, body, options))

/** The data is null for an invoice that is not part of a cost allocation. */
export const useCostShare = (invoice: string) =>
  useApiQuery(
    ['costShare', invoice],
    async (options) => (await listCostShares({ invoice }, options)).results[0] ?? null,
  )

export const useFund = (propertyId: string) =>
  useApiQuery(['fund', propertyId], (options) => getFund(propertyId, options))

export const useFundMovements = (propertyId: string) =>
  useApiQuery(['fundMovements', propertyId], (options) => getRecentFundMovements(propertyId, options))

export const useUpdateFund = (propertyId: string) =>
  useApiMutation((body: UpdateFundRequest, options) => updateFund(propertyId, body, options))
