import { type Control, useWatch } from 'react-hook-form'

import Columns from '@/components/common/Columns'
import Notice from '@/components/common/Notice'
import SectionHeader from '@/components/common/SectionHeader'
import type { DeviceFormValues } from '@/components/devices/deviceFormValues'
import { deviceSource } from '@/components/devices/deviceSource'
import NumberField from '@/components/forms/NumberField'
import RecordField from '@/components/forms/RecordField'
import TextField from '@/components/forms/TextField'
import { t } from '@/lang/i18n'

interface DeviceTypeFieldsProps {
  control: Control<DeviceFormValues>
  propertyId?: string
}

/** The settings of the chosen type of device. */
const DeviceTypeFields = ({ control, propertyId }: DeviceTypeFieldsProps) => {
  const [type, unit] = useWatch({ control, name: ['type', 'reading_unit'] })
  const distanceProps = { control, decimalPlaces: 1, suffix: t('devices.sensor.centimetres') }

  return (
    <>
      {type === 'pump' && (
        <>
          <SectionHeader title={t('devices.safety.title')} />
          <NumberField
            isOptional
            control={control}
            name="max_run_minutes"
            label={t('devices.safety.maxRunTime')}
            suffix={t('devices.safety.minutes')}
          />
          <RecordField
            isOptional
            isDisabled={!propertyId}
            control={control}
            name="tank"
            label={t('devices.safety.tank')}
            source={deviceSource}
            params={{ property: propertyId, sensor_type: 'tank' }}
          />
          <Notice tone="warning" message={t('devices.safety.warning')} />
        </>
      )}
      {type === 'tank' && (
        <>
          <NumberField
            {...distanceProps}
            name="empty_distance_cm"
            label={t('devices.sensor.emptyDistance')}
            hint={t('devices.sensor.emptyDistanceHint')}
          />
          <NumberField
            {...distanceProps}
            name="full_distance_cm"
            label={t('devices.sensor.fullDistance')}
            hint={t('devices.sensor.fullDistanceHint')}
          />
          <Columns>
            <NumberField
              isOptional
              control={control}
              name="capacity_litres"
              label={t('devices.sensor.capacity')}
              suffix={t('devices.sensor.litres')}
            />
            <NumberField
              isOptional
              control={control}
              name="low_level_percent"
              label={t('devices.sensor.lowLevel')}
              range="nonNegative"
              suffix="%"
            />
          </Columns>
        </>
      )}
      {(type === 'meter' || type === 'generic') && (
        <TextField
          isOptional
          control={control}
          name="reading_unit"
          label={t('devices.sensor.unit')}
          hint={t('devices.sensor.unitHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={16}
        />
      )}
      {type === 'meter' && (
        <NumberField
          isOptional
          control={control}
          name="usage_baseline"
          label={t('devices.sensor.baseline')}
          hint={t('devices.sensor.baselineHint')}
          decimalPlaces={3}
          suffix={unit}
        />
      )}
    </>
  )
}

export default DeviceTypeFields
