import { View } from 'react-native'

import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import Headline from '@/components/common/Headline'
import SegmentedControl from '@/components/common/SegmentedControl'
import {
  describeLastSeen,
  describePendingState,
  describeState,
  getCommandBadge,
} from '@/components/devices/deviceStatus'
import { useDeviceControl } from '@/components/devices/useDeviceControl'
import { useStatusBadge } from '@/components/devices/useStatusBadge'
import { usePermission } from '@/context/MembershipContext'
import { useIsOnline } from '@/context/OfflineContext'
import { t } from '@/lang/i18n'
import type { Device } from '@/services/generated/api.schemas'
import { formatRecentTime } from '@/utils/dates'
import { formatPercent } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'

const LEVELS: string[] = ['20', '40', '60', '80', '100']

interface ControlCardProps {
  device: Device
}

const describeStateAge = (device: Device): string | undefined => {
  if (!device.online) {
    return describeLastSeen(device)
  }
  return device.switched_at
    ? t('devices.status.since', { time: formatRecentTime(device.switched_at) })
    : undefined
}

const ControlCard = ({ device }: ControlCardProps) => {
  const canControl = usePermission('control_devices')
  const statusBadge = useStatusBadge(device)
  const { canTurnOn, canTurnOff, pendingState, requestState, dialog } = useDeviceControl(device)
  const isLive = useIsOnline() && device.online
  const isOn = !!device.state?.on
  const level = device.state?.level ?? null

  return (
    <Card>
      <Headline
        label={t(isLive ? 'devices.control.state' : 'devices.control.lastState')}
        value={describeState(device)}
        valueColor={isLive ? undefined : 'textSecondary'}
        caption={pendingState ? describePendingState(pendingState) : describeStateAge(device)}
        badge={pendingState ? getCommandBadge('pending') : statusBadge}
      />
      {canControl && canTurnOn && level !== null && (
        <View role="group" aria-label={t('devices.control.level')}>
          <SegmentedControl
            options={buildOptions(LEVELS, formatPercent)}
            value={isOn ? String(level) : ''}
            onChange={(value) => requestState({ on: true, level: Number(value) })}
          />
        </View>
      )}
      {canControl && (
        <Columns minColumnWidth={110}>
          <Button
            label={t('devices.control.turnOn')}
            variant={isOn ? 'outlined' : 'filled'}
            isDisabled={!canTurnOn || pendingState?.on === true}
            onPress={() => requestState({ on: true })}
          />
          <Button
            label={t('devices.control.turnOff')}
            variant={isOn ? 'filled' : 'outlined'}
            isDisabled={!canTurnOff || pendingState?.on === false}
            onPress={() => requestState({ on: false })}
          />
        </Columns>
      )}
      {dialog}
    </Card>
  )
}

export default ControlCard
