import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import type { ListBillingAccountsParams } from '@/services/generated/api.schemas'
import {
  getBillingAccount,
  listAccountMovements,
  listBillingAccounts,
} from '@/services/generated/billing-accounts'
import { listUnitMovements } from '@/services/generated/units'

export const useBillingAccounts = (params: ListBillingAccountsParams) =>
  usePagedQuery(['billingAccounts', params], (cursor, options) =>
    listBillingAccounts({ ...params, cursor }, options),
  )

export const useBillingAccount = (id: string) =>
  useApiQuery(['billingAccount', id], (options) => getBillingAccount(id, options))

export const useAccountMovements = (id: string) =>
  usePagedQuery(['accountMovements', id], (cursor, options) => listAccountMovements(id, { cursor }, options))

export const useUnitMovements = (id: string) =>
  usePagedQuery(['unitMovements', id], (cursor, options) => listUnitMovements(id, { cursor }, options))
