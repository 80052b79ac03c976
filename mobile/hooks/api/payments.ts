import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import { useQueuedWrite } from '@/hooks/useQueuedWrite'
import type {
  BillingReasonRequest,
  EmailBillingDocumentRequest,
  ListPaymentsParams,
  RecordPaymentRequest,
} from '@/services/generated/api.schemas'
import {
  emailReceipt,
  getPayment,
  listPayments,
  previewPayment,
  recordPayment,
  reversePayment,
} from '@/services/generated/payments'
import { getRefund, recordRefund, refundDeposit } from '@/services/generated/refunds'

/** The record id under which lists show payments that are still in the write queue. */
export const QUEUED_PAYMENTS_ID = 'payments'

export const usePayments = (params: ListPaymentsParams) =>
  usePagedQuery(['payments', params], (cursor, options) => listPayments({ ...params, cursor }, options))

export const usePayment = (id: string) => useApiQuery(['payment', id], (options) => getPayment(id, options))

export const usePaymentPreview = (body: RecordPaymentRequest | null) =>
  usePreviewQuery('payment', body, previewPayment)

export const useRecordPayment = () => useQueuedWrite(recordPayment)

export const useReversePayment = (id: string) =>
  useApiMutation((body: BillingReasonRequest, options) => reversePayment(id, body, options))

export const useEmailReceipt = (id: string) =>
  useApiMutation((body: EmailBillingDocumentRequest, options) => emailReceipt(id, body, options))

export const useRefund = (id: string) => useApiQuery(['refund', id], (options) => getRefund(id, options))

export const useRecordRefund = (isDeposit: boolean) =>
  useApiMutation(isDeposit ? refundDeposit : recordRefund)
