import { getPayerName } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { ChargeSchedule } from '@/services/generated/api.schemas'
import { formatShortDate, getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface ChargeRowProps {
  charge: ChargeSchedule
  /** Leaves out the unit, which the screen already names. */
  isInUnit?: boolean
}

const ChargeRow = ({ charge, isInUnit }: ChargeRowProps) => {
  const navigation = useAppNavigation()
  const hasStarted = charge.start_date <= getToday(useMembership().time_zone)
  const period = hasStarted
    ? charge.end_date && t('leases.endsOn', { date: formatShortDate(charge.end_date) })
    : t('leases.startsOn', { date: formatShortDate(charge.start_date) })
  return (
    <ListRow
      title={isInUnit ? charge.title : getPayerName(charge)}
      subtitle={
        isInUnit ? joinDetails(getPayerName(charge), period) : joinDetails(charge.title, charge.property_name)
      }
      leading={isInUnit ? <Tile icon="calendar-sync-outline" /> : <Tile label={charge.unit_label} />}
      value={formatMoney(charge.amount, charge.currency)}
      valueCaption={t(`charges.frequencies.${charge.frequency}`)}
      onPress={() => navigation.push('ChargeDetail', { id: charge.id })}
    />
  )
}

export default ChargeRow
