import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import Notice from '@/components/common/Notice'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import FormScreen from '@/components/forms/FormScreen'
import NumberField from '@/components/forms/NumberField'
import SegmentedField from '@/components/forms/SegmentedField'
import TextField from '@/components/forms/TextField'
import { useCreateUnits, useUnitsPreview } from '@/hooks/api/units'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { getErrorMessage } from '@/services/apiErrors'
import type { CreateUnitsRequest, UnitLabelStyle } from '@/services/generated/api.schemas'
import { isDecimal } from '@/utils/numbers'
import type { Option } from '@/utils/options'
import { showToast } from '@/utils/toast'

const MAX_PREVIEW_COUNT = 48

const LABEL_STYLES: Option<UnitLabelStyle>[] = [
  { value: 'floor_letter', label: '1A, 1B' },
  { value: 'floor_number', label: '101, 102' },
  { value: 'sequential', label: '1, 2, 3' },
]

const DEFAULT_VALUES = {
  first_floor: '1',
  last_floor: '3',
  units_per_floor: '4',
  prefix: '',
  label_style: 'floor_letter' as UnitLabelStyle,
}

const buildRequest = (property: string, values: typeof DEFAULT_VALUES): CreateUnitsRequest => ({
  ...values,
  property,
  first_floor: Number(values.first_floor),
  last_floor: Number(values.last_floor),
  units_per_floor: Number(values.units_per_floor),
})

const abbreviateLabels = (labels: string[]): string[] =>
  labels.length > MAX_PREVIEW_COUNT ? [...labels.slice(0, 16), '…', ...labels.slice(-7)] : labels

const AddUnitsScreen = ({ navigation, route }: RouteProps<'AddUnits'>) => {
  const { propertyId } = route.params
  const createUnits = useCreateUnits()
  const form = useAppForm({ draftKey: `addUnits:${propertyId}`, defaultValues: DEFAULT_VALUES })
  const { control } = form
  const preview = useUnitsPreview(
    useWatch({
      control,
      compute: (values) =>
        [values.first_floor, values.last_floor, values.units_per_floor].every(isDecimal)
          ? buildRequest(propertyId, values)
          : null,
    }),
  )
  const labels = preview.data?.labels

  const submitUnits = async (values: typeof DEFAULT_VALUES) => {
    const result = await createUnits.mutateAsync(buildRequest(propertyId, values))
    showToast(t('units.bulk.created', { count: result.labels.length }))
    navigation.goBack()
  }

  return (
    <FormScreen
      title={t('units.add')}
      form={form}
      submitLabel={labels ? t('units.bulk.submit', { count: labels.length }) : t('units.add')}
      onSubmit={submitUnits}
    >
      <Columns minColumnWidth={110}>
        <NumberField control={control} name="first_floor" label={t('units.bulk.firstFloor')} range="any" />
        <NumberField control={control} name="last_floor" label={t('units.bulk.lastFloor')} range="any" />
      </Columns>
      <Columns>
        <NumberField control={control} name="units_per_floor" label={t('units.bulk.unitsPerFloor')} />
        <TextField
          isOptional
          control={control}
          name="prefix"
          label={t('units.bulk.prefix')}
          autoCapitalize="characters"
          maxLength={20}
        />
      </Columns>
      <SegmentedField
        control={control}
        name="label_style"
        label={t('units.bulk.style')}
        options={LABEL_STYLES}
      />
      {preview.error && !createUnits.isSuccess && (
        <Notice tone="warning" message={getErrorMessage(preview.error)} />
      )}
      {labels && (
        <>
          <SectionHeader title={t('units.count', { count: labels.length })} />
          <Card style={styles.labels}>
            {abbreviateLabels(labels).map((label) => (
              <Tile key={label} label={label} />
            ))}
          </Card>
        </>
      )}
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: 7 },
})

export default AddUnitsScreen
