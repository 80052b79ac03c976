import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import type {
  ListBillingAccountsParams,
  PayerRole,
  WriteOffDebtRequest,
} from '@/services/generated/api.schemas'
import {
  applyDeposit,
  getBillingAccount,
  listAccountMovements,
  listBillingAccounts,
  writeOffDebt,
} from '@/services/generated/billing-accounts'
import { listUnitMovements } from '@/services/generated/units'

export const useBillingAccounts = (params: ListBillingAccountsParams) =>
  usePagedQuery(['billingAccounts', params], (cursor, options) =>
    listBillingAccounts({ ...params, cursor }, options),
  )

/** Returns the account that a unit is billed on without a payer, which passes to the next one in `role`. */
export const useUnassignedAccount = (unitId: string, role: PayerRole) =>
  useBillingAccounts({ unit: unitId }).data?.find(
    ({ payer_member, payer_role }) => payer_member === null && payer_role === role,
  )

export const useBillingAccount = (id: string) =>
  useApiQuery(['billingAccount', id], (options) => getBillingAccount(id, options))

export const useAccountMovements = (id: string) =>
  usePagedQuery(['accountMovements', id], (cursor, options) => listAccountMovements(id, { cursor }, options))

export const useUnitMovements = (id: string) =>
  usePagedQuery(['unitMovements', id], (cursor, options) => listUnitMovements(id, { cursor }, options))

export const useWriteOffDebt = (id: string) =>
  useApiMutation((body: WriteOffDebtRequest, options) => writeOffDebt(id, body, options))

export const useApplyDeposit = (id: string) => useApiMutation((_: void, options) => applyDeposit(id, options))
