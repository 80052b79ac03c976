import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import ConnectionDetails from '@/components/devices/ConnectionDetails'
import DeviceForm from '@/components/devices/DeviceForm'
import { buildRegistration, type DeviceFormValues } from '@/components/devices/deviceFormValues'
import { useRegisterDevice } from '@/hooks/api/devices'
import { useProperty } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

interface PropertyDeviceFormProps {
  propertyId: string
  onSubmit: (values: DeviceFormValues) => Promise<void>
}

const PropertyDeviceForm = ({ propertyId, onSubmit }: PropertyDeviceFormProps) => (
  <QueryScreen title={t('devices.add')} query={useProperty(propertyId)}>
    {(property) => <DeviceForm property={property} onSubmit={onSubmit} />}
  </QueryScreen>
)

const NewDeviceScreen = ({ navigation, route }: RouteProps<'NewDevice'>) => {
  const propertyId = route.params?.property
  const registration = useRegisterDevice()
  const device = registration.data

  const registerDevice = async (values: DeviceFormValues) => {
    await registration.mutateAsync(buildRegistration(values))
  }

  if (!device) {
    return propertyId ? (
      <PropertyDeviceForm propertyId={propertyId} onSubmit={registerDevice} />
    ) : (
      <DeviceForm onSubmit={registerDevice} />
    )
  }
  return (
    <Screen
      title={device.name}
      subtitle={device.property_name}
      backIcon="close"
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.replace('DeviceDetail', { id: device.id })}
        />
      }
    >
      <ScrollBody>
        <AppText role="heading" variant="title">
          {t('devices.connection.addedTitle')}
        </AppText>
        <AppText color="textSecondary">
          {t(device.protocol === 'http' ? 'devices.connection.httpSetup' : 'devices.connection.mqttSetup')}
        </AppText>
        <ConnectionDetails device={device} deviceKey={device.device_key} />
      </ScrollBody>
    </Screen>
  )
}

export default NewDeviceScreen
