import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import AlertRow from '@/components/home/AlertRow'
import AlertTile from '@/components/home/AlertTile'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { AlertGroup } from '@/services/generated/api.schemas'
import { countDays, getToday } from '@/utils/dates'
import { formatShortMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface AlertGroupsProps {
  groups: AlertGroup[]
}

const describeGroup = ({ amount, currency, earliest_due_date }: AlertGroup, today: string): string => {
  const dayCount = earliest_due_date ? countDays(earliest_due_date, today) : 0
  return joinDetails(
    amount && formatShortMoney(amount, currency),
    dayCount > 0 && t('home.oldestDays', { count: dayCount }),
  )
}

const AlertGroups = ({ groups }: AlertGroupsProps) => {
  const navigation = useAppNavigation()
  const today = getToday(useMembership().time_zone)
  const alertCount = groups.reduce((count, group) => count + group.alert_count, 0)

  return (
    <>
      <SectionHeader
        title={t('home.needsAttention')}
        action={
          alertCount > 1 && {
            label: t('home.seeAllCount', { count: alertCount }),
            onPress: () => navigation.navigate('Alerts'),
          }
        }
      />
      <RowCard>
        {groups.map((group) =>
          group.alert_count === 1 ? (
            <AlertRow key={group.type} alert={group.first_alert} />
          ) : (
            <ListRow
              key={group.type}
              title={group.title}
              subtitle={describeGroup(group, today)}
              leading={<AlertTile type={group.type} severity={group.severity} />}
              onPress={() => navigation.navigate('Alerts', { type: group.type })}
            />
          ),
        )}
        {alertCount === 0 && (
          <ListRow
            title={t('home.allClearTitle')}
            subtitle={t('home.allClear')}
            leading={<Tile icon="check" tone="success" />}
          />
        )}
      </RowCard>
    </>
  )
}

export default AlertGroups
