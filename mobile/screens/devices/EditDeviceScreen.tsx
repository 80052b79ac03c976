import QueryScreen from '@/components/common/QueryScreen'
import DeviceForm from '@/components/devices/DeviceForm'
import { buildSettings, type DeviceFormValues } from '@/components/devices/deviceFormValues'
import { useDevice, useUpdateDevice } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const EditDeviceScreen = ({ navigation, route }: RouteProps<'EditDevice'>) => {
  const deviceQuery = useDevice(route.params.id)
  const updateDevice = useUpdateDevice(route.params.id)

  const saveDevice = async (values: DeviceFormValues) => {
    await updateDevice.mutateAsync(buildSettings(values))
    navigation.goBack()
  }

  return (
    <QueryScreen title={t('devices.edit')} query={deviceQuery}>
      {(device) => <DeviceForm device={device} onSubmit={saveDevice} />}
    </QueryScreen>
  )
}

export default EditDeviceScreen
