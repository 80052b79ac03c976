import CurrencyField from '@/components/forms/CurrencyField'
import FormScreen from '@/components/forms/FormScreen'
import SegmentedField from '@/components/forms/SegmentedField'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import TimeZoneField from '@/components/forms/TimeZoneField'
import { useMembership } from '@/context/MembershipContext'
import { useJurisdictionOptions } from '@/hooks/api/leases'
import { useSaveProperty } from '@/hooks/api/properties'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { type Property, PropertyKind } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

interface PropertyFormProps {
  property?: Property
  onSaved: (property: Property) => void
}

const PropertyForm = ({ property, onSaved }: PropertyFormProps) => {
  const membership = useMembership()
  const saveProperty = useSaveProperty(property?.id)
  const jurisdictions = useJurisdictionOptions()
  const form = useAppForm({
    draftKey: `property:${property?.id ?? 'new'}`,
    defaultValues: {
      name: property?.name ?? '',
      address_text: property?.address_text ?? '',
      kind: property?.kind ?? PropertyKind.residential,
      currency: property?.currency ?? membership.base_currency,
      time_zone: property?.time_zone ?? membership.time_zone,
      jurisdiction: property?.jurisdiction ?? '',
      payment_instructions: property?.payment_instructions ?? '',
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={t(property ? 'properties.edit' : 'properties.add')}
      form={form}
      submitLabel={t(property ? 'common.save' : 'properties.create')}
      onSubmit={async (values) => onSaved(await saveProperty.mutateAsync(values))}
    >
      <TextField
        control={control}
        name="name"
        label={t('properties.name')}
        autoCapitalize="words"
        maxLength={120}
      />
      <TextField
        isOptional
        control={control}
        name="address_text"
        label={t('properties.address')}
        autoComplete="street-address"
        maxLength={300}
      />
      <SegmentedField
        control={control}
        name="kind"
        label={t('properties.kind')}
        options={buildOptions(PropertyKind, (kind) => t(`properties.kinds.${kind}`))}
      />
      <CurrencyField
        control={control}
        name="currency"
        label={t('properties.currency')}
        hint={t('properties.currencyHint')}
      />
      <TimeZoneField control={control} name="time_zone" label={t('portfolios.timeZone')} />
      <SelectField
        isOptional
        control={control}
        name="jurisdiction"
        label={t('leases.rules.jurisdiction')}
        hint={t('leases.rules.jurisdictionHint')}
        options={jurisdictions}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="payment_instructions"
        label={t('properties.paymentInstructions')}
        hint={t('properties.paymentInstructionsHint')}
      />
    </FormScreen>
  )
}

export default PropertyForm
