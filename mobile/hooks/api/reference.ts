import type { QueryState } from '@/components/common/QueryView'
import { useApiQuery } from '@/hooks/useApiQuery'
import { getLanguageTag } from '@/lang/i18n'
import { getReferenceData } from '@/services/generated/reference-data'
import type { Option } from '@/utils/options'

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD']

const useReferenceData = () =>
  useApiQuery(['referenceData', getLanguageTag()], getReferenceData, { staleTime: 'static' })

export const useCurrencyOptions = (): QueryState<Option[]> => {
  const { data, error, refetch } = useReferenceData()
  const getRank = ({ value }: Option) => (COMMON_CURRENCIES.includes(value) ? 0 : 1)
  const options = data?.currencies.map(({ code, name }) => ({ value: code, label: name, description: code }))
  return { data: options?.sort((first, second) => getRank(first) - getRank(second)), error, refetch }
}

export const useTimeZoneOptions = (): QueryState<Option[]> => {
  const { data, error, refetch } = useReferenceData()
  return { data: data?.time_zones.map(({ code, name }) => ({ value: code, label: name })), error, refetch }
}
