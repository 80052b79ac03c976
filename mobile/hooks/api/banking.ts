import { useImportJob } from '@/hooks/api/imports'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { useFileSender, type WithLocalFile } from '@/hooks/useFileSender'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import type {
  BankFileRequest,
  BookBankLineRequest,
  ConfirmLikelyMatchesRequest,
  ListBankLinesParams,
  MatchBankLineRequest,
} from '@/services/generated/api.schemas'
import {
  confirmLikelyMatches,
  createBankImport,
  getBankImport,
  ignoreBankDebits,
  listBankImports,
  listLikelyMatches,
  previewBankImport,
} from '@/services/generated/bank-imports'
import {
  bookBankLine,
  getBankLine,
  ignoreBankLine,
  listBankLines,
  matchBankLine,
  reopenBankLine,
} from '@/services/generated/bank-lines'

export const useBankImports = () =>
  usePagedQuery(['bankImports'], (cursor, options) => listBankImports({ cursor }, options))

export const useBankImport = (id: string) => useImportJob(id, getBankImport)

export const useBankImportPreview = (body: WithLocalFile<BankFileRequest> | null) =>
  usePreviewQuery('bankImport', body, useFileSender(previewBankImport))

export const useCreateBankImport = () => useApiMutation(useFileSender(createBankImport))

export const useIgnoreBankDebits = (id: string) =>
  useApiMutation((_: void, options) => ignoreBankDebits(id, options))

export const useLikelyMatches = (id: string) =>
  useApiQuery(['likelyMatches', id], async (options) => (await listLikelyMatches(id, options)).matches)

export const useConfirmLikelyMatches = (id: string) =>
  useApiMutation((body: ConfirmLikelyMatchesRequest, options) => confirmLikelyMatches(id, body, options))

export const useBankLines = (params: ListBankLinesParams) =>
  usePagedQuery(['bankLines', params], (cursor, options) => listBankLines({ ...params, cursor }, options))

export const useBankLine = (id: string) =>
  useApiQuery(['bankLine', id], (options) => getBankLine(id, options))

export const useMatchBankLine = (id: string) =>
  useApiMutation((body: MatchBankLineRequest, options) => matchBankLine(id, body, options))

export const useBookBankLine = (id: string) =>
  useApiMutation((body: BookBankLineRequest, options) => bookBankLine(id, body, options))

export const useIgnoreBankLine = (id: string) =>
  useApiMutation((_: void, options) => ignoreBankLine(id, options))

export const useReopenBankLine = (id: string) =>
  useApiMutation((_: void, options) => reopenBankLine(id, options))
