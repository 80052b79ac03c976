import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import type {
  CancelSaleRequest,
  CompleteMilestoneRequest,
  CreateMilestoneRequest,
  CreatePaymentPlanRequest,
  ListPaymentPlansParams,
} from '@/services/generated/api.schemas'
import {
  completeMilestone,
  createMilestone,
  deleteMilestone,
  listMilestones,
  updateMilestone,
} from '@/services/generated/milestones'
import {
  cancelSale,
  confirmSale,
  createPaymentPlan,
  getPaymentPlan,
  getSalesSummary,
  handOverUnit,
  listPaymentPlans,
  updatePaymentPlan,
} from '@/services/generated/payment-plans'
import {
  createPlanTemplate,
  deletePlanTemplate,
  listPlanTemplates,
} from '@/services/generated/plan-templates'
import { MAX_PAGE_SIZE } from '@/services/pages'

export const usePaymentPlans = (params: ListPaymentPlansParams) =>
  usePagedQuery(['paymentPlans', params], (cursor, options) =>
    listPaymentPlans({ ...params, cursor }, options),
  )

export const usePaymentPlan = (id: string) =>
  useApiQuery(['paymentPlan', id], (options) => getPaymentPlan(id, options))

export const useSalesSummary = (property?: string) =>
  useApiQuery(['salesSummary', property], (options) => getSalesSummary({ property }, options))

/** Updates the plan with `id`, or creates one without it. */
export const useSavePaymentPlan = (id?: string) =>
  useApiMutation((body: CreatePaymentPlanRequest, options) =>
    id ? updatePaymentPlan(id, body, options) : createPaymentPlan(body, options),
  )

export const useConfirmSale = () => useApiMutation(confirmSale)

export const useHandOverUnit = () => useApiMutation(handOverUnit)

export const useCancelSale = (id: string) =>
  useApiMutation((body: CancelSaleRequest, options) => cancelSale(id, body, options))

export const useMilestones = (property?: string) =>
  usePagedQuery(['milestones', property], (cursor, options) =>
    listMilestones({ property, cursor, page_size: MAX_PAGE_SIZE }, options),
  )

/** Updates the milestone with `id`, or creates one without it. */
export const useSaveMilestone = (id?: string) =>
  useApiMutation((body: CreateMilestoneRequest, options) =>
    id ? updateMilestone(id, body, options) : createMilestone(body, options),
  )

export const useCompleteMilestone = (id: string) =>
  useApiMutation((body: CompleteMilestoneRequest, options) => completeMilestone(id, body, options))

export const useDeleteMilestone = () => useApiMutation(deleteMilestone)

export const usePlanTemplates = () =>
  usePagedQuery(['planTemplates'], (cursor, options) => listPlanTemplates({ cursor }, options))

export const useCreatePlanTemplate = () => useApiMutation(createPlanTemplate)

export const useDeletePlanTemplate = () => useApiMutation(deletePlanTemplate)
