import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import Notice from '@/components/common/Notice'
import DaysField from '@/components/devices/DaysField'
import { deviceSource } from '@/components/devices/deviceSource'
import { ISO_WEEKDAYS } from '@/components/devices/weekdays'
import FormScreen from '@/components/forms/FormScreen'
import RecordField from '@/components/forms/RecordField'
import SegmentedField from '@/components/forms/SegmentedField'
import TimeField from '@/components/forms/TimeField'
import { useSaveDeviceSchedule } from '@/hooks/api/devices'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { DeviceAction, type DeviceRow, type DeviceSchedule } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'
import { requireValue } from '@/utils/requireValue'

interface DeviceScheduleFormProps {
  schedule?: DeviceSchedule
  /** Without it, the form asks for a device, of `propertyId` if that is given. */
  deviceId?: string
  propertyId?: string
  actions?: ReactNode
}

const DeviceScheduleForm = ({ schedule, deviceId, propertyId, actions }: DeviceScheduleFormProps) => {
  const navigation = useAppNavigation()
  const saveSchedule = useSaveDeviceSchedule(schedule?.id)
  const form = useAppForm({
    draftKey: `deviceSchedule:${schedule?.id ?? deviceId ?? propertyId ?? 'new'}`,
    defaultValues: {
      device: null as DeviceRow | null,
      action: schedule?.action ?? DeviceAction.on,
      time: schedule?.time ?? '18:00',
      days: schedule?.days ?? ISO_WEEKDAYS,
    },
  })
  const { control } = form
  const action = useWatch({ control, name: 'action' })

  return (
    <FormScreen
      title={t(schedule ? 'devices.schedules.edit' : 'devices.schedules.add')}
      subtitle={schedule?.device_name}
      actions={actions}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async ({ device, ...values }) => {
        await saveSchedule.mutateAsync({ ...values, device: deviceId ?? requireValue(device, 'device').id })
        navigation.goBack()
      }}
    >
      {!deviceId && (
        <RecordField
          control={control}
          name="device"
          label={t('devices.device')}
          source={deviceSource}
          params={{ property: propertyId, kind: ['pump', 'light', 'lift'] }}
        />
      )}
      <SegmentedField
        control={control}
        name="action"
        label={t('devices.schedules.action')}
        options={buildOptions(DeviceAction, (value) =>
          t(value === 'on' ? 'devices.control.turnOn' : 'devices.control.turnOff'),
        )}
      />
      <TimeField
        control={control}
        name="time"
        label={t('devices.schedules.time')}
        hint={t('devices.schedules.timeHint')}
      />
      <DaysField control={control} name="days" label={t('devices.schedules.days')} />
      <Notice message={t(action === 'on' ? 'devices.schedules.missedOn' : 'devices.schedules.missedOff')} />
    </FormScreen>
  )
}

export default DeviceScheduleForm
