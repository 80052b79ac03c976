import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import type { ClauseTextRequest } from '@/services/generated/api.schemas'
import {
  addStarterClauses,
  createClause,
  deleteClause,
  listClauses,
  updateClause,
} from '@/services/generated/clauses'
import { fetchAllPages } from '@/services/pages'

export const useClauses = () =>
  useApiQuery(['clauses'], (options) => fetchAllPages((cursor) => listClauses({ cursor }, options)))

export const useSaveClause = (id?: string) =>
  useApiMutation((body: ClauseTextRequest, options) =>
    id ? updateClause(id, body, options) : createClause(body, options),
  )

export const useDeleteClause = () => useApiMutation(deleteClause)

export const useAddStarterClauses = () => useApiMutation((_, options) => addStarterClauses(options))
