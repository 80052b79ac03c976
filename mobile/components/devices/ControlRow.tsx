import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import ListRow from '@/components/common/ListRow'
import Touchable from '@/components/common/Touchable'
import {
  describeLastSeen,
  describePendingState,
  describeState,
  getAttentionBadge,
  getCommandBadge,
} from '@/components/devices/deviceStatus'
import DeviceTile from '@/components/devices/DeviceTile'
import { useDeviceControl } from '@/components/devices/useDeviceControl'
import { usePermission } from '@/context/MembershipContext'
import type { DeviceRow } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

interface ControlRowProps {
  device: DeviceRow
  propertyName?: string
  onPress: () => void
}

/** A pump, light or lift. Its switch shows the reported state, never the requested one. */
const ControlRow = ({ device, propertyName, onPress }: ControlRowProps) => {
  const canControl = usePermission('control_devices')
  const { canTurnOn, canTurnOff, pendingState, requestState, dialog } = useDeviceControl(device)
  const isOn = !!device.state?.on
  const badge = pendingState ? getCommandBadge('pending') : getAttentionBadge(device)
  const stateText = device.online ? describeState(device, { hasTime: true }) : describeLastSeen(device)

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow
          title={device.name}
          subtitle={joinDetails(pendingState ? describePendingState(pendingState) : stateText, propertyName)}
          leading={<DeviceTile device={device} />}
          badge={badge}
          trailing={null}
          onPress={onPress}
        />
      </View>
      {canControl && !badge && (
        <Touchable
          role="switch"
          aria-label={device.name}
          aria-checked={isOn}
          disabled={isOn ? !canTurnOff : !canTurnOn}
          onPress={() => requestState({ on: !isOn })}
          style={styles.switchTarget}
        >
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} />
          </View>
        </Touchable>
      )}
      {dialog}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: { flex: 1 },
  switchTarget: { justifyContent: 'center', paddingEnd: 14 },
  indicator: { pointerEvents: 'none' },
})

export default ControlRow
