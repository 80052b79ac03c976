import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import { useRequestContext } from '@/hooks/useRequestContext'
import type {
  ChangeChargeScheduleRequest,
  CreateChargeSchedulesRequest,
  EndChargeScheduleRequest,
  ListChargeSchedulesParams,
  PreviewRentIncreasesRequest,
  SetRentLateFeeRequest,
} from '@/services/generated/api.schemas'
import {
  changeChargeSchedule,
  createChargeSchedules,
  endChargeSchedule,
  getChargeSchedule,
  listChargeSchedules,
  previewChargeSchedules,
} from '@/services/generated/charge-schedules'
import { setRentLateFee } from '@/services/generated/properties'
import { increaseRents, previewRentIncreases } from '@/services/generated/rent-increases'

export const useCharges = (params: ListChargeSchedulesParams) =>
  usePagedQuery(['charges', params], (cursor, options) => listChargeSchedules({ ...params, cursor }, options))

export const useCharge = (id: string) =>
  useApiQuery(['charge', id], (options) => getChargeSchedule(id, options))

export const useChargePreview = (body: CreateChargeSchedulesRequest | null) =>
  usePreviewQuery('charge', body, previewChargeSchedules)

/** Returns a function that previews exactly `body`, since the debounced preview can lag behind the form. */
export const useFetchChargePreview = () => {
  const { headers } = useRequestContext()
  return (body: CreateChargeSchedulesRequest) => previewChargeSchedules(body, { headers })
}

export const useCreateCharges = () => useApiMutation(createChargeSchedules)

export const useChangeCharge = (id: string) =>
  useApiMutation((body: ChangeChargeScheduleRequest, options) => changeChargeSchedule(id, body, options))

export const useEndCharge = (id: string) =>
  useApiMutation((body: EndChargeScheduleRequest, options) => endChargeSchedule(id, body, options))

export const useRentIncreasePreview = (request: PreviewRentIncreasesRequest) =>
  usePreviewQuery(
    'rentIncrease',
    request,
    async (body, options) => (await previewRentIncreases(body, options)).increases,
  )

export const useIncreaseRents = () => useApiMutation(increaseRents)

export const useSetRentLateFee = (propertyId: string) =>
  useApiMutation((body: SetRentLateFeeRequest, options) => setRentLateFee(propertyId, body, options))
