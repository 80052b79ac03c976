import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import type { ListPropertiesParams, PropertyInputRequest } from '@/services/generated/api.schemas'
import { createProperty, getProperty, listProperties, updateProperty } from '@/services/generated/properties'

export const useProperties = (params: ListPropertiesParams) =>
  usePagedQuery(['properties', params], (cursor, options) => listProperties({ ...params, cursor }, options))

export const useProperty = (id: string) =>
  useApiQuery(['property', id], (options) => getProperty(id, options))

/** Updates the property with `id`, or creates one without it. */
export const useSaveProperty = (id?: string) =>
  useApiMutation((body: PropertyInputRequest, options) =>
    id ? updateProperty(id, body, options) : createProperty(body, options),
  )
