import { keepPreviousData } from '@tanstack/react-query'

import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { useFileSender } from '@/hooks/useFileSender'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useQueuedWrite } from '@/hooks/useQueuedWrite'
import type {
  GetArrearsParams,
  GetProfitAndLossParams,
  ListExchangeRatesParams,
  ListExpensesParams,
  ListLedgerEntriesParams,
  ReverseExpenseRequest,
  SearchResultType,
} from '@/services/generated/api.schemas'
import {
  addExchangeRate,
  deleteExchangeRate,
  importExchangeRates,
  listExchangeRates,
} from '@/services/generated/exchange-rates'
import {
  getExpense,
  listExpenses,
  recordExpense,
  reverseExpense,
  stopExpenseRecurrence,
} from '@/services/generated/expenses'
import { closeBooks, getLedgerStatus } from '@/services/generated/ledger'
import {
  getArrears,
  getCollections,
  getDepositsHeld,
  getProfitAndLoss,
  getRentRoll,
  listLedgerEntries,
  listPayerArrears,
  listPayerDeposits,
  listRentRollUnits,
} from '@/services/generated/reports'
import { searchRecords } from '@/services/generated/search'

/** Narrows a report to a property or a unit. */
export type ReportScope = GetArrearsParams

/** A scope and a date range. */
export type ReportParams = GetProfitAndLossParams

export const useProfitAndLoss = (params: ReportParams) =>
  useApiQuery(['profitAndLoss', params], (options) => getProfitAndLoss(params, options))

export const useLedgerEntries = (params: ListLedgerEntriesParams) =>
  usePagedQuery(['ledgerEntries', params], (cursor, options) =>
    listLedgerEntries({ ...params, cursor }, options),
  )

export const useCollectionsReport = (params: ReportParams) =>
  useApiQuery(['collectionsReport', params], (options) => getCollections(params, options))

export const useArrears = (scope: ReportScope) =>
  useApiQuery(['arrears', scope], (options) => getArrears(scope, options))

export const usePayerArrears = (scope: ReportScope) =>
  usePagedQuery(['payerArrears', scope], (cursor, options) => listPayerArrears({ ...scope, cursor }, options))

export const useRentRoll = (scope: ReportScope) =>
  useApiQuery(['rentRoll', scope], (options) => getRentRoll(scope, options))

export const useRentRollUnits = (scope: ReportScope) =>
  usePagedQuery(['rentRollUnits', scope], (cursor, options) =>
    listRentRollUnits({ ...scope, cursor }, options),
  )

export const useDepositsHeld = (scope: ReportScope) =>
  useApiQuery(['depositsHeld', scope], (options) => getDepositsHeld(scope, options))

export const usePayerDeposits = (scope: ReportScope) =>
  usePagedQuery(['payerDeposits', scope], (cursor, options) =>
    listPayerDeposits({ ...scope, cursor }, options),
  )

export const useExpenses = (params: ListExpensesParams) =>
  usePagedQuery(['expenses', params], (cursor, options) => listExpenses({ ...params, cursor }, options))

export const useExpense = (id: string) => useApiQuery(['expense', id], (options) => getExpense(id, options))

export const useRecordExpense = () => useQueuedWrite(recordExpense)

export const useReverseExpense = (id: string) =>
  useApiMutation((body: ReverseExpenseRequest, options) => reverseExpense(id, body, options))

export const useStopRecurrence = () => useApiMutation(stopExpenseRecurrence)

export const useLedgerStatus = () => useApiQuery(['ledgerStatus'], getLedgerStatus)

export const useCloseBooks = () => useApiMutation(closeBooks)

export const useExchangeRates = (params: ListExchangeRatesParams) =>
  usePagedQuery(['exchangeRates', params], (cursor, options) =>
    listExchangeRates({ ...params, cursor }, options),
  )

export const useAddExchangeRate = () => useApiMutation(addExchangeRate)

export const useDeleteExchangeRate = () => useApiMutation(deleteExchangeRate)

export const useImportExchangeRates = () => useApiMutation(useFileSender(importExchangeRates))

export const useSearchResults = (query: string | undefined, type: SearchResultType | undefined) =>
  useApiQuery(
    ['search', { search: query, type }],
    (options) => searchRecords({ query: query ?? '', type }, options),
    {
      enabled: query !== undefined,
      placeholderData: keepPreviousData,
    },
  )
