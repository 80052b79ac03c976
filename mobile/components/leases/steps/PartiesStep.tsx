import { useFieldArray } from 'react-hook-form'

import Button from '@/components/common/Button'
import IconButton from '@/components/common/IconButton'
import RecordField from '@/components/forms/RecordField'
import TextField from '@/components/forms/TextField'
import { type LeaseStepProps, getUnitTenant } from '@/components/leases/leaseValues'
import MemberField from '@/components/members/MemberField'
import { unitSource } from '@/components/properties/recordSources'
import { t } from '@/lang/i18n'

const MAX_OTHER_TENANT_COUNT = 10

const PartiesStep = ({ form }: LeaseStepProps) => {
  const { control } = form
  const otherTenants = useFieldArray({ control, name: 'otherTenants' })
  return (
    <>
      <RecordField
        control={control}
        name="unit"
        label={t('properties.unit')}
        source={unitSource}
        params={{}}
        onChange={(unit) =>
          form.setValue('tenant_member', form.getValues('tenant_member') ?? getUnitTenant(unit))
        }
      />
      <MemberField
        control={control}
        name="tenant_member"
        label={t('units.payerRoles.tenant')}
        role="tenant"
      />
      {otherTenants.fields.map(({ id }, index) => {
        const label = t('leases.builder.otherTenant', { number: index + 2 })
        return (
          <TextField
            key={id}
            isOptional
            control={control}
            name={`otherTenants.${index}.name`}
            label={label}
            autoCapitalize="words"
            maxLength={120}
            trailing={
              <IconButton
                icon="close"
                label={t('common.clear', { label })}
                onPress={() => otherTenants.remove(index)}
              />
            }
          />
        )
      })}
      {otherTenants.fields.length < MAX_OTHER_TENANT_COUNT && (
        <Button
          isCompact
          variant="outlined"
          icon="account-plus-outline"
          label={t('leases.builder.addTenant')}
          onPress={() => otherTenants.append({ name: '' })}
        />
      )}
      <TextField
        control={control}
        name="landlord_name"
        label={t('leases.landlord')}
        hint={t('leases.builder.landlordHint')}
        autoCapitalize="words"
        maxLength={120}
      />
    </>
  )
}

export default PartiesStep
