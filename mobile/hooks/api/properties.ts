import { noop, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useMembership } from '@/context/MembershipContext'
import { useSession } from '@/context/SessionContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import type { ListPropertiesParams, PropertyInputRequest } from '@/services/generated/api.schemas'
import {
  archiveProperty,
  createProperty,
  deleteProperty,
  getProperty,
  getPropertyOverview,
  listProperties,
  listUnitGridCells,
  restoreProperty,
  updateProperty,
} from '@/services/generated/properties'
import { buildAuthHeaders } from '@/services/httpClient'
import { MAX_PAGE_SIZE } from '@/services/pages'

export const useProperties = (params: ListPropertiesParams) =>
  usePagedQuery(['properties', params], (cursor, options) => listProperties({ ...params, cursor }, options))

/** Caches the first page of `useProperties`, so that an expense can be recorded offline. */
export const usePrefetchProperties = (): void => {
  const queryClient = useQueryClient()
  const { user, token } = useSession()
  const { id: membershipId, permissions } = useMembership()
  const isNeeded = permissions.includes('manage_finances') && permissions.includes('view_properties')
  useEffect(() => {
    if (isNeeded) {
      // The picker reports its own failure to load, so a failure here needs no message.
      queryClient
        .infiniteQuery({
          queryKey: [user.id, membershipId, 'properties', {}],
          queryFn: () => listProperties({}, { headers: buildAuthHeaders(token, membershipId) }),
          initialPageParam: '',
          getNextPageParam: () => undefined,
          pages: 1,
          meta: { isPinned: true },
        })
        .catch(noop)
    }
  }, [isNeeded, queryClient, user.id, membershipId, token])
}

export const useProperty = (id: string) =>
  useApiQuery(['property', id], (options) => getProperty(id, options))

export const usePropertyOverview = (id: string) =>
  useApiQuery(['propertyOverview', id], (options) => getPropertyOverview(id, options))

export const useUnitGrid = (id: string) =>
  usePagedQuery(['unitGrid', id], (cursor, options) =>
    listUnitGridCells(id, { cursor, page_size: MAX_PAGE_SIZE }, options),
  )

/** Updates the property with `id`, or creates one without it. */
export const useSaveProperty = (id?: string) =>
  useApiMutation((body: PropertyInputRequest, options) =>
    id ? updateProperty(id, body, options) : createProperty(body, options),
  )

export const useArchiveProperty = () => useApiMutation(archiveProperty)

export const useRestoreProperty = () => useApiMutation(restoreProperty)

export const useDeleteProperty = () => useApiMutation(deleteProperty)
