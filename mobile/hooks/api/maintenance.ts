import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useQueuedWrite } from '@/hooks/useQueuedWrite'
import type {
  CompleteWorkRequest,
  CountWorkOrdersParams,
  ListWorkOrdersParams,
} from '@/services/generated/api.schemas'
import { getProperty, listProperties } from '@/services/generated/properties'
import { approveQuote, declineQuote } from '@/services/generated/quotes'
import { getUnit, listUnits } from '@/services/generated/units'
import * as workOrders from '@/services/generated/work-orders'
import type { RequestOptions } from '@/services/httpClient'

export type WorkOrderScope = { unitId?: string; propertyId?: string }

/** The record id under which lists show requests that are still in the write queue. */
export const QUEUED_REQUESTS_ID = 'workOrders'

const findOnlyRow = <Row>({ results }: { results: Row[] }): Row | null =>
  results.length === 1 ? (results[0] ?? null) : null

export const useWorkOrders = (params: ListWorkOrdersParams) =>
  usePagedQuery(['workOrders', params], (cursor, options) =>
    workOrders.listWorkOrders({ ...params, cursor }, options),
  )

export const useWorkOrderCounts = (params: CountWorkOrdersParams) =>
  useApiQuery(['workOrderCounts', params], (options) => workOrders.countWorkOrders(params, options))

export const useWorkOrder = (id: string) =>
  useApiQuery(['workOrder', id], (options) => workOrders.getWorkOrder(id, options))

/** Loads the unit and property that the scope names, or else the only ones that the member has. */
export const useRequestLocation = ({ unitId, propertyId }: WorkOrderScope, isEnabled = true) =>
  useApiQuery(
    ['requestLocation', unitId, propertyId],
    async (options) => {
      const unit = unitId
        ? await getUnit(unitId, options)
        : findOnlyRow(await listUnits({ property: propertyId, page_size: 2 }, options))
      const knownPropertyId = unit?.property ?? propertyId
      const property = knownPropertyId
        ? await getProperty(knownPropertyId, options)
        : findOnlyRow(await listProperties({ is_active: true, page_size: 2 }, options))
      return { unit, property }
    },
    { enabled: isEnabled },
  )

export const useSubmitWorkOrder = () => useQueuedWrite(workOrders.submitWorkOrder)

export const useCompleteWork = (id: string) =>
  useQueuedWrite((body: CompleteWorkRequest, options) => workOrders.completeWork(id, body, options))

export const useStartWork = (id: string) =>
  useApiMutation((_: void, options) => workOrders.startWork(id, options))

const useRecordWrite = <Body, Result>(
  id: string,
  sendWrite: (id: string, body: Body, options: RequestOptions) => Promise<Result>,
) => useApiMutation((body: Body, options) => sendWrite(id, body, options))

export const useRequestQuotes = (id: string) => useRecordWrite(id, workOrders.requestQuotes)
export const useSubmitQuote = (id: string) => useRecordWrite(id, workOrders.submitQuote)
export const useApproveQuote = (quoteId: string) => useRecordWrite(quoteId, approveQuote)
export const useDeclineQuote = (quoteId: string) => useRecordWrite(quoteId, declineQuote)
export const useAssignVendor = (id: string) => useRecordWrite(id, workOrders.assignVendor)
export const useCloseWorkOrder = (id: string) => useRecordWrite(id, workOrders.closeWorkOrder)
export const useChangeSla = (id: string) => useRecordWrite(id, workOrders.changeWorkOrderSla)
export const useAddComment = (id: string) => useRecordWrite(id, workOrders.addWorkOrderComment)

const REASON_WRITES = {
  unassign: workOrders.unassignVendor,
  reject: workOrders.rejectWorkOrder,
  cancel: workOrders.cancelWorkOrder,
  reopen: workOrders.reopenWorkOrder,
}

export type ReasonAction = keyof typeof REASON_WRITES

export const useReasonAction = (id: string, action: ReasonAction) =>
  useRecordWrite<{ reason: string }, unknown>(id, REASON_WRITES[action])
