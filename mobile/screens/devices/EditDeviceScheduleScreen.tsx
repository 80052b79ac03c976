import { useState } from 'react'

import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import QueryScreen from '@/components/common/QueryScreen'
import DeviceScheduleForm from '@/components/devices/DeviceScheduleForm'
import { useDeleteDeviceSchedule, useDeviceSchedule } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatTimeOfDay } from '@/utils/timeOfDay'

const EditDeviceScheduleScreen = ({ navigation, route }: RouteProps<'EditDeviceSchedule'>) => {
  const scheduleQuery = useDeviceSchedule(route.params.id)
  const deleteSchedule = useDeleteDeviceSchedule()
  const [isDeleting, setIsDeleting] = useState(false)

  return (
    <QueryScreen title={t('devices.schedules.edit')} query={scheduleQuery}>
      {(schedule) => (
        <>
          <DeviceScheduleForm
            schedule={schedule}
            deviceId={schedule.device}
            actions={
              <AppBarButton
                icon="trash-can-outline"
                label={t('common.delete')}
                onPress={() => setIsDeleting(true)}
              />
            }
          />
          {isDeleting && (
            <ConfirmDialog
              isDestructive
              title={t('devices.schedules.deleteTitle')}
              message={t('devices.schedules.deleteMessage', {
                name: schedule.device_name,
                time: formatTimeOfDay(schedule.time),
              })}
              confirmLabel={t('common.delete')}
              onConfirm={async () => {
                await deleteSchedule.mutateAsync(schedule.id)
                navigation.goBack()
              }}
              onClose={() => setIsDeleting(false)}
            />
          )}
        </>
      )}
    </QueryScreen>
  )
}

export default EditDeviceScheduleScreen
