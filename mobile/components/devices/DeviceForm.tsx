import { useWatch } from 'react-hook-form'

import { buildFormValues, type DeviceFormValues } from '@/components/devices/deviceFormValues'
import { DEVICE_TYPES } from '@/components/devices/deviceStatus'
import DeviceTypeFields from '@/components/devices/DeviceTypeFields'
import FormScreen from '@/components/forms/FormScreen'
import RecordField from '@/components/forms/RecordField'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import { propertySource } from '@/components/properties/recordSources'
import { useDeviceSummary } from '@/hooks/api/devices'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { type Device, DeviceProtocol, type Property } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

interface DeviceFormProps {
  device?: Device
  /** The default property of a new device. */
  property?: Property
  onSubmit: (values: DeviceFormValues) => Promise<void>
}

const DeviceForm = ({ device, property, onSubmit }: DeviceFormProps) => {
  const isMqttAvailable = useDeviceSummary().data?.is_mqtt_available
  const form = useAppForm({
    draftKey: `device:${device?.id ?? property?.id ?? 'new'}`,
    defaultValues: buildFormValues(device, property),
  })
  const { control } = form
  const [selectedProperty, protocol] = useWatch({ control, name: ['property', 'protocol'] })

  return (
    <FormScreen
      title={t(device ? 'devices.edit' : 'devices.add')}
      subtitle={device?.property_name}
      form={form}
      submitLabel={t(device ? 'common.save' : 'devices.create')}
      onSubmit={onSubmit}
    >
      {!device && (
        <>
          <RecordField
            control={control}
            name="property"
            label={t('properties.property')}
            source={propertySource}
            params={{ is_active: true }}
            onChange={() => form.setValue('tank', null)}
          />
          <SelectField
            control={control}
            name="type"
            label={t('devices.type')}
            options={buildOptions(DEVICE_TYPES, (type) => t(`devices.types.${type}`))}
          />
        </>
      )}
      <TextField control={control} name="name" label={t('devices.name')} maxLength={80} />
      {(isMqttAvailable || protocol !== 'http') && (
        <SelectField
          control={control}
          name="protocol"
          label={t('devices.connection.title')}
          options={buildOptions(DeviceProtocol, (value) => t(`devices.connection.protocols.${value}`))}
        />
      )}
      {protocol !== 'http' && (
        <TextField
          isOptional={protocol === 'tasmota'}
          control={control}
          name="mqtt_channel"
          label={t(`devices.connection.${protocol}Channel`)}
          keyboardType={protocol === 'tasmota' ? 'number-pad' : 'default'}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={64}
        />
      )}
      <DeviceTypeFields control={control} propertyId={device?.property ?? selectedProperty?.id} />
    </FormScreen>
  )
}

export default DeviceForm
