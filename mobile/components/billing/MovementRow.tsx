import type { IconName } from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { Movement, MovementType } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'
import { formatShortDate } from '@/utils/dates'
import { formatMoney, formatShortMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const TILES: Record<MovementType, { icon: IconName; tone: Tone }> = {
  invoice: { icon: 'receipt-text-outline', tone: 'neutral' },
  late_fee: { icon: 'clock-alert-outline', tone: 'warning' },
  adjustment: { icon: 'plus-minus-variant', tone: 'info' },
  payment: { icon: 'cash-check', tone: 'success' },
  reversal: { icon: 'undo-variant', tone: 'danger' },
  refund: { icon: 'cash-refund', tone: 'info' },
}

interface MovementRowProps {
  movement: Movement
}

const MovementRow = ({ movement }: MovementRowProps) => {
  const openRecord = useOpenRecord()
  const { amount, currency } = movement
  return (
    <ListRow
      title={movement.title}
      subtitle={joinDetails(formatShortDate(movement.date), movement.detail)}
      leading={<Tile {...TILES[movement.type]} />}
      value={formatMoney(amount, currency)}
      valueColor={isPositive(amount) ? undefined : 'success'}
      valueCaption={t('billing.account.balance', { amount: formatShortMoney(movement.balance, currency) })}
      onPress={openRecord(movement.record_type, movement.record_id)}
    />
  )
}

export default MovementRow
