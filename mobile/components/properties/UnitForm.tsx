import Columns from '@/components/common/Columns'
import FormScreen from '@/components/forms/FormScreen'
import NumberField from '@/components/forms/NumberField'
import TextField from '@/components/forms/TextField'
import MemberField, { type MemberChoice } from '@/components/members/MemberField'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { CreateUnitRequest, Unit } from '@/services/generated/api.schemas'

interface UnitFormProps {
  draftKey: string
  unit?: Unit
  onSubmit: (body: Omit<CreateUnitRequest, 'property'>) => Promise<void>
}

const toInputText = (value: string | number | null | undefined): string =>
  value === null || value === undefined ? '' : String(Number(value))

const UnitForm = ({ draftKey, unit, onSubmit }: UnitFormProps) => {
  const form = useAppForm({
    draftKey,
    defaultValues: {
      label: unit?.label ?? '',
      floor: toInputText(unit?.floor),
      area_sqm: toInputText(unit?.area_sqm),
      ownership_share: toInputText(unit?.ownership_share),
      tenant_member: null as MemberChoice | null,
      owner_member: null as MemberChoice | null,
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={t(unit ? 'units.edit' : 'units.addOne')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) =>
        onSubmit({
          label: values.label,
          floor: values.floor ? Number(values.floor) : null,
          area_sqm: values.area_sqm || null,
          ownership_share: values.ownership_share || null,
          tenant_member: values.tenant_member?.id,
          owner_member: values.owner_member?.id,
        })
      }
    >
      <TextField control={control} name="label" label={t('units.label')} maxLength={40} />
      <Columns minColumnWidth={130}>
        <NumberField isOptional control={control} name="floor" label={t('units.floor')} range="any" />
        <NumberField
          isOptional
          control={control}
          name="area_sqm"
          label={t('units.area')}
          decimalPlaces={2}
          suffix={t('units.areaUnit')}
        />
      </Columns>
      {!unit && (
        <>
          <MemberField
            isOptional
            control={control}
            name="tenant_member"
            role="tenant"
            label={t('units.payerRoles.tenant')}
          />
          <MemberField
            isOptional
            control={control}
            name="owner_member"
            role="unit_owner"
            label={t('units.payerRoles.owner')}
          />
        </>
      )}
      <NumberField
        isOptional
        control={control}
        name="ownership_share"
        label={t('units.share')}
        hint={t('units.shareHint')}
        decimalPlaces={6}
        range="nonNegative"
      />
    </FormScreen>
  )
}

export default UnitForm
