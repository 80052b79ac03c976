import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import ScheduleRow from '@/components/devices/ScheduleRow'
import { usePermission } from '@/context/MembershipContext'
import { useDeviceSchedules } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const PAGE_SIZE = 20

interface ScheduleSectionProps {
  filter: { device?: string; property?: string }
}

const ScheduleSection = ({ filter }: ScheduleSectionProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_devices')
  const schedulesQuery = useDeviceSchedules({ ...filter, page_size: PAGE_SIZE })

  return (
    <>
      <SectionHeader
        title={t('devices.schedules.title')}
        action={
          canManage && {
            label: t('common.add'),
            onPress: () => navigation.navigate('NewDeviceSchedule', filter),
          }
        }
      />
      <QueryView query={schedulesQuery} skeleton={<Skeleton rowCount={1} />}>
        {(schedules) =>
          schedules.length === 0 ? (
            <Card>
              <AppText color="textSecondary">{t('devices.schedules.empty')}</AppText>
            </Card>
          ) : (
            <RowCard>
              {schedules.map((schedule) => (
                <ScheduleRow
                  key={schedule.id}
                  schedule={schedule}
                  onPress={
                    canManage
                      ? () => navigation.navigate('EditDeviceSchedule', { id: schedule.id })
                      : undefined
                  }
                />
              ))}
            </RowCard>
          )
        }
      </QueryView>
      {schedulesQuery.hasNextPage && (
        <Button
          variant="text"
          label={t('devices.schedules.showMore')}
          isLoading={schedulesQuery.isFetchingNextPage}
          onPress={schedulesQuery.fetchNextPage}
        />
      )}
    </>
  )
}

export default ScheduleSection
