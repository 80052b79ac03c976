import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { MissingRate } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'

interface MissingRatesProps {
  rates: MissingRate[]
  onSelect?: (rate: MissingRate) => void
}

const MissingRates = ({ rates, onSelect }: MissingRatesProps) => {
  const navigation = useAppNavigation()
  const openEntries = () =>
    navigation.push('Ledger', { is_rate_pending: true, subject: t('accounts.rates.missing') })
  return (
    <>
      <SectionHeader
        title={t('accounts.rates.missing')}
        action={
          rates.some(({ entry_count }) => entry_count > 0) && {
            label: t('common.seeAll'),
            onPress: openEntries,
          }
        }
      />
      <RowCard>
        {rates.map((rate) => (
          <ListRow
            key={rate.currency}
            title={rate.currency}
            subtitle={
              rate.entry_count > 0
                ? t('accounts.rates.missingEntries', { count: rate.entry_count, date: formatDate(rate.date) })
                : t('accounts.rates.missingToday')
            }
            leading={<Tile icon="swap-horizontal" tone="warning" />}
            onPress={onSelect && (() => onSelect(rate))}
          />
        ))}
      </RowCard>
    </>
  )
}

export default MissingRates
