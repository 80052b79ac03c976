import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import ConnectionDetails from '@/components/devices/ConnectionDetails'
import ControlDetails from '@/components/devices/ControlDetails'
import DeviceActions from '@/components/devices/DeviceActions'
import { getDeviceType } from '@/components/devices/deviceStatus'
import SensorDetails from '@/components/devices/SensorDetails'
import { usePermission } from '@/context/MembershipContext'
import { useDevice } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { joinDetails } from '@/utils/text'

const DeviceDetailScreen = ({ route }: RouteProps<'DeviceDetail'>) => {
  const canManage = usePermission('manage_devices')
  const deviceQuery = useDevice(route.params.id)

  return (
    <QueryScreen title={t('devices.device')} query={deviceQuery}>
      {(device) => (
        <Screen
          title={device.name}
          subtitle={joinDetails(device.property_name, t(`devices.types.${getDeviceType(device)}`))}
          actions={canManage && <DeviceActions device={device} />}
        >
          <ScrollBody>
            {device.kind === 'sensor' ? (
              <SensorDetails device={device} />
            ) : (
              <ControlDetails device={device} />
            )}
            {canManage && (
              <>
                <SectionHeader title={t('devices.connection.title')} />
                <ConnectionDetails device={device} />
              </>
            )}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default DeviceDetailScreen
