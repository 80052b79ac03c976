import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useQueuedWrite } from '@/hooks/useQueuedWrite'
import { adjustInvoice } from '@/services/generated/adjustments'
import type {
  BillingReasonRequest,
  EmailBillingDocumentRequest,
  GetInvoiceSummaryParams,
  ListInvoicesParams,
} from '@/services/generated/api.schemas'
import {
  emailInvoice,
  getInvoice,
  getInvoiceSummary,
  listInvoices,
  voidInvoice,
  waiveLateFee,
} from '@/services/generated/invoices'

export const useInvoices = (params: ListInvoicesParams) =>
  usePagedQuery(['invoices', params], (cursor, options) => listInvoices({ ...params, cursor }, options))

export const useInvoiceSummary = (params: GetInvoiceSummaryParams) =>
  useApiQuery(['invoiceSummary', params], (options) => getInvoiceSummary(params, options))

export const useInvoice = (id: string) => useApiQuery(['invoice', id], (options) => getInvoice(id, options))

export const useWaiveLateFee = (id: string) => useApiMutation((_: void, options) => waiveLateFee(id, options))

export const useVoidInvoice = (id: string) =>
  useApiMutation((body: BillingReasonRequest, options) => voidInvoice(id, body, options))

export const useEmailInvoice = (id: string) =>
  useApiMutation((body: EmailBillingDocumentRequest, options) => emailInvoice(id, body, options))

export const useAdjustInvoice = () => useQueuedWrite(adjustInvoice)
