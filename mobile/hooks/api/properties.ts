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

export const useProperties = (params: ListPropertiesParams) =>
  usePagedQuery(['properties', params], (cursor, options) => listProperties({ ...params, cursor }, options))

export const useProperty = (id: string) =>
  useApiQuery(['property', id], (options) => getProperty(id, options))

export const usePropertyOverview = (id: string) =>
  useApiQuery(['propertyOverview', id], (options) => getPropertyOverview(id, options))

export const useUnitGrid = (id: string) =>
  usePagedQuery(['unitGrid', id], (cursor, options) =>
    listUnitGridCells(id, { cursor, page_size: 200 }, options),
  )

/** Updates the property with `id`, or creates one without it. */
export const useSaveProperty = (id?: string) =>
  useApiMutation((body: PropertyInputRequest, options) =>
    id ? updateProperty(id, body, options) : createProperty(body, options),
  )

export const useArchiveProperty = () => useApiMutation(archiveProperty)

export const useRestoreProperty = () => useApiMutation(restoreProperty)

export const useDeleteProperty = () => useApiMutation(deleteProperty)
