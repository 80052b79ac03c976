import type { QueryState } from '@/components/common/QueryView'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { usePreviewQuery } from '@/hooks/usePreviewQuery'
import { useRequestContext } from '@/hooks/useRequestContext'
import { useSharePdf } from '@/hooks/useSharing'
import { getLanguageTag } from '@/lang/i18n'
import type {
  ActivateLeaseRequest,
  ChangeRentRequest,
  EndLeaseRequest,
  ListLeasesParams,
  RenewLeaseRequest,
  RentTermsRequest,
  SaveLeaseRequest,
  SettleDepositRequest,
} from '@/services/generated/api.schemas'
import { listJurisdictions } from '@/services/generated/jurisdictions'
import {
  activateLease,
  endLease,
  getLease,
  getLeaseAgreement,
  previewDepositSettlement,
  previewLeaseActivation,
  previewLeaseEnd,
  renewLease,
  cancelLease,
  changeRent,
  createLease,
  deleteLease,
  listLeases,
  listRegulationWarnings,
  settleDeposit,
  updateLease,
} from '@/services/generated/leases'
import type { Option } from '@/utils/options'

export const useLeases = (params: ListLeasesParams) =>
  usePagedQuery(['leases', params], (cursor, options) => listLeases({ ...params, cursor }, options))

export const useLease = (id: string) => useApiQuery(['lease', id], (options) => getLease(id, options))

export const useSaveLease = (id?: string) =>
  useApiMutation((body: SaveLeaseRequest, options) =>
    id ? updateLease(id, body, options) : createLease(body, options),
  )

export const useDeleteLease = () => useApiMutation(deleteLease)

export const useActivationPreview = (id: string, body: ActivateLeaseRequest) =>
  usePreviewQuery(`activation:${id}`, body, (request, options) =>
    previewLeaseActivation(id, request, options),
  )

export const useActivateLease = (id: string) =>
  useApiMutation((body: ActivateLeaseRequest, options) => activateLease(id, body, options))

export const useChangeRent = (id: string) =>
  useApiMutation((body: ChangeRentRequest, options) => changeRent(id, body, options))

export const useRenewLease = (id: string) =>
  useApiMutation((body: RenewLeaseRequest, options) => renewLease(id, body, options))

export const useLastRent = (id: string, body: EndLeaseRequest) =>
  usePreviewQuery(`lastRent:${id}`, body, (request, options) => previewLeaseEnd(id, request, options))

export const useEndLease = (id: string) =>
  useApiMutation((body: EndLeaseRequest, options) => endLease(id, body, options))

export const useCancelLease = () => useApiMutation(cancelLease)

export const useSettlementPreview = (id: string, body: SettleDepositRequest) =>
  usePreviewQuery(`settlement:${id}`, body, (request, options) =>
    previewDepositSettlement(id, request, options),
  )

/** Returns a function that previews exactly `body`, since the debounced preview can lag behind the form. */
export const useFetchSettlementPreview = (id: string) => {
  const { headers } = useRequestContext()
  return (body: SettleDepositRequest) => previewDepositSettlement(id, body, { headers })
}

export const useSettleDeposit = (id: string) =>
  useApiMutation((body: SettleDepositRequest, options) => settleDeposit(id, body, options))

export const useShareAgreement = (id: string) => {
  const { mutate, isPending } = useSharePdf()
  return { shareAgreement: () => mutate((options) => getLeaseAgreement(id, options)), isSharing: isPending }
}

export const useRegulationWarnings = (body: RentTermsRequest | null) =>
  usePreviewQuery('regulationWarnings', body, listRegulationWarnings)

export const useJurisdictionOptions = (): QueryState<Option[]> => {
  const { data, error, refetch } = useApiQuery(['jurisdictions', getLanguageTag()], listJurisdictions)
  return { data: data?.map(({ code, name }) => ({ value: code, label: name })), error, refetch }
}
