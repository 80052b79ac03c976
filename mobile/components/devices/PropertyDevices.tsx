import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import StateView from '@/components/common/StateView'
import DeviceListItem from '@/components/devices/DeviceListItem'
import PhoneOfflineNotice from '@/components/devices/PhoneOfflineNotice'
import { useDeviceOverview } from '@/components/devices/useDeviceOverview'
import { useDevices } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Property } from '@/services/generated/api.schemas'

const MAX_DEVICE_COUNT = 20

interface PropertyDevicesProps {
  property: Property
}

const PropertyDevices = ({ property }: PropertyDevicesProps) => {
  const navigation = useAppNavigation()
  const { onlineText, emptyState } = useDeviceOverview(property.id)
  const devicesQuery = useDevices({ property: property.id, page_size: MAX_DEVICE_COUNT })

  return (
    <QueryView query={devicesQuery} skeleton={<Skeleton />}>
      {(devices) =>
        devices.length === 0 ? (
          <StateView {...emptyState} />
        ) : (
          <>
            <PhoneOfflineNotice />
            <SectionHeader
              title={onlineText ?? t('devices.title')}
              action={{
                label: t('common.seeAll'),
                onPress: () => navigation.push('Devices', { property: property.id }),
              }}
            />
            <RowCard>
              {devices.map((device) => (
                <DeviceListItem key={device.id} device={device} />
              ))}
            </RowCard>
          </>
        )
      }
    </QueryView>
  )
}

export default PropertyDevices
