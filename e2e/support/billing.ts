import type { Session } from '@/context/SessionContext'
import type { CreateChargeScheduleRequest } from '@/services/generated/api.schemas'
import { createChargeSchedule } from '@/services/generated/charge-schedules'
import { listInvoices } from '@/services/generated/invoices'
import { getToday } from '@/utils/dates'

import { authorizeAs } from './accounts'

export const findFirstInvoice = async (owner: Session, unitId: string) =>
  (await listInvoices({ unit: unitId }, authorizeAs(owner))).results[0]!

/** Bills the unit one rent of 1,000 that is due today, and returns the invoice. */
export const createDueInvoice = async (
  owner: Session,
  unitId: string,
  fields: Partial<CreateChargeScheduleRequest> = {},
) => {
  await createChargeSchedule(
    { unit: unitId, kind: 'rent', amount: '1000', frequency: 'once', start_date: getToday('UTC'), ...fields },
    authorizeAs(owner),
  )
  return findFirstInvoice(owner, unitId)
}
