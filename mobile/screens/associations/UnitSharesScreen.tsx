import Big from 'big.js'
import { type Control, useFieldArray, useWatch } from 'react-hook-form'

import { describeWeight } from '@/components/associations/associationLabels'
import UnitFieldPages from '@/components/associations/UnitFieldPages'
import Columns from '@/components/common/Columns'
import DetailRow from '@/components/common/DetailRow'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import FormScreen from '@/components/forms/FormScreen'
import NumberField from '@/components/forms/NumberField'
import { useUpdateUnitShares } from '@/hooks/api/associations'
import { useAllUnits } from '@/hooks/api/units'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'
import { sumAmounts } from '@/utils/money'
import { isDecimal } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'
import { showToast } from '@/utils/toast'

interface ShareValues {
  shares: { unit: string; label: string; area_sqm: string; ownership_share: string }[]
}

const trimDecimal = (value: string | null): string => (value ? Big(value).toFixed() : '')

const ShareTotals = ({ control }: { control: Control<ShareValues> }) => {
  const shares = useWatch({ control, name: 'shares' })
  const sumField = (field: 'area_sqm' | 'ownership_share') =>
    sumAmounts(shares.map((share) => share[field]).filter(isDecimal))
  return (
    <RowCard>
      <DetailRow
        isTotal
        label={t('billing.total')}
        value={joinDetails(
          describeWeight(sumField('area_sqm'), 'area'),
          describeWeight(sumField('ownership_share'), 'ownership_share'),
        )}
      />
    </RowCard>
  )
}

const UnitSharesForm = ({ propertyId, units }: { propertyId: string; units: Unit[] }) => {
  const navigation = useAppNavigation()
  const updateShares = useUpdateUnitShares(propertyId)
  const defaultValues = {
    shares: units.map(({ id, label, area_sqm, ownership_share }) => ({
      unit: id,
      label,
      area_sqm: trimDecimal(area_sqm),
      ownership_share: trimDecimal(ownership_share),
    })),
  }
  const form = useAppForm({ draftKey: `unitShares:${propertyId}`, defaultValues })
  const { control } = form
  const { fields } = useFieldArray({ control, name: 'shares' })

  const saveShares = async ({ shares }: ShareValues) => {
    await updateShares.mutateAsync({
      shares: shares.map(({ unit, area_sqm, ownership_share }) => ({
        unit,
        area_sqm: area_sqm || null,
        ownership_share: ownership_share || null,
      })),
    })
    showToast(t('common.saved'))
    navigation.goBack()
  }

  return (
    <FormScreen
      title={t('associations.setup.shares')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveShares}
    >
      <Notice message={t('associations.setup.sharesHint')} />
      <UnitFieldPages
        form={form}
        units={fields}
        renderFields={({ id, label }, { index, autoFocus }) => (
          <Columns key={id} minColumnWidth={120}>
            <NumberField
              isOptional
              control={control}
              name={`shares.${index}.area_sqm`}
              autoFocus={autoFocus}
              label={t('associations.setup.unitArea', { unit: label })}
              decimalPlaces={2}
              suffix={t('units.areaUnit')}
            />
            <NumberField
              isOptional
              control={control}
              name={`shares.${index}.ownership_share`}
              label={t('associations.setup.unitShare', { unit: label })}
              decimalPlaces={6}
              range="nonNegative"
            />
          </Columns>
        )}
      />
      <ShareTotals control={control} />
    </FormScreen>
  )
}

const UnitSharesScreen = ({ route }: RouteProps<'UnitShares'>) => (
  <QueryScreen title={t('associations.setup.shares')} query={useAllUnits(route.params.propertyId)}>
    {(units) => <UnitSharesForm propertyId={route.params.propertyId} units={units} />}
  </QueryScreen>
)

export default UnitSharesScreen
