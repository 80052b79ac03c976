import Big from 'big.js'

import { findCategoryIcon } from '@/components/accounts/categories'
import type { IconName } from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { LedgerAccount, LedgerEntry } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'
import { formatMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const ACCOUNT_TILES: Record<LedgerAccount, { icon: IconName; tone: Tone }> = {
  income: { icon: 'arrow-bottom-left', tone: 'success' },
  expense: { icon: 'arrow-top-right', tone: 'warning' },
  deposit: { icon: 'lock-outline', tone: 'info' },
  fund: { icon: 'piggy-bank-outline', tone: 'info' },
  tax: { icon: 'percent-outline', tone: 'neutral' },
}

const LedgerRow = ({ entry }: { entry: LedgerEntry }) => {
  const { base_currency } = useMembership()
  const openRecord = useOpenRecord()
  const { icon, tone } = ACCOUNT_TILES[entry.account]
  const toCashAmount = (amount: string) =>
    entry.account === 'expense' ? Big(amount).neg().toFixed() : amount
  const isConverted = entry.currency !== base_currency
  return (
    <ListRow
      title={entry.description || entry.category_name}
      subtitle={joinDetails(entry.description && entry.category_name, getUnitName(entry))}
      leading={<Tile icon={findCategoryIcon(entry.category) ?? icon} tone={tone} />}
      value={formatMoney(toCashAmount(entry.amount), entry.currency)}
      valueColor={isPositive(toCashAmount(entry.amount)) ? 'success' : undefined}
      valueCaption={
        isConverted && entry.base_amount
          ? formatMoney(toCashAmount(entry.base_amount), base_currency)
          : undefined
      }
      badge={entry.base_amount === null ? { label: t('accounts.rates.pending'), tone: 'warning' } : undefined}
      onPress={openRecord(entry.source_type, entry.source_id)}
    />
  )
}

export default LedgerRow
