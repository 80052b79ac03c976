import { useBillingAccounts } from '@/hooks/api/billingAccounts'
import { useInvoices } from '@/hooks/api/invoices'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useQueuedWrite } from '@/hooks/useQueuedWrite'
import type {
  BillingReasonRequest,
  ConfirmPaymentReportRequest,
  ListPaymentReportsParams,
} from '@/services/generated/api.schemas'
import {
  confirmPaymentReport,
  declinePaymentReport,
  getPaymentReport,
  listPaymentReports,
  reportPayment,
  withdrawPaymentReport,
} from '@/services/generated/payment-reports'
import { MAX_PAGE_SIZE } from '@/services/pages'

/** A payer's accounts. Dues and the report form share the query, so the form opens offline. */
export const useOwnAccounts = () => useBillingAccounts({ page_size: MAX_PAGE_SIZE })

export const useDueInvoices = () => useInvoices({ status: 'open', page_size: MAX_PAGE_SIZE })

export const usePaymentReports = (params: ListPaymentReportsParams) =>
  usePagedQuery(['paymentReports', params], (cursor, options) =>
    listPaymentReports({ ...params, cursor }, options),
  )

export const usePaymentReport = (id: string) =>
  useApiQuery(['paymentReport', id], (options) => getPaymentReport(id, options))

export const useReportPayment = () => useQueuedWrite(reportPayment)

export const useConfirmPaymentReport = (id: string) =>
  useApiMutation((body: ConfirmPaymentReportRequest, options) => confirmPaymentReport(id, body, options))

export const useDeclinePaymentReport = (id: string) =>
  useApiMutation((body: BillingReasonRequest, options) => declinePaymentReport(id, body, options))

export const useWithdrawPaymentReport = () => useApiMutation(withdrawPaymentReport)
