import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import Notice from '@/components/common/Notice'
import DateField from '@/components/forms/DateField'
import FormScreen from '@/components/forms/FormScreen'
import MemberField, { type MemberChoice } from '@/components/members/MemberField'
import { describeTakeOver } from '@/components/properties/describeTakeOver'
import { useUnassignedAccount } from '@/hooks/api/billingAccounts'
import { useUpdateUnit } from '@/hooks/api/units'
import { useAppForm } from '@/hooks/useAppForm'
import { KEEP_DRAFT } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import type { PayerRole, Unit } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { getUnitName } from '@/utils/unitNames'

interface PayerFormProps {
  unit: Unit
  role: PayerRole
  onSaved: () => void
}

/** Assigns, replaces or removes a unit's tenant or owner. */
const PayerForm = ({ unit, role, onSaved }: PayerFormProps) => {
  const updateUnit = useUpdateUnit(unit.id)
  const form = useAppForm({
    draftKey: `payer:${unit.id}:${role}`,
    defaultValues: { member: null as MemberChoice | null, effective_date: getToday(unit.time_zone) },
  })
  const [confirmation, setConfirmation] = useState<string | null>(null)
  const formerName = unit[`${role}_name`]
  const unassignedAccount = useUnassignedAccount(unit.id, role)

  const savePayer = async () => {
    const { member, effective_date } = form.getValues()
    await updateUnit.mutateAsync({ [`${role}_member`]: member?.id ?? null, effective_date })
    form.clearDraft()
    onSaved()
  }

  const submitPayer = ({ member }: { member: MemberChoice | null }) => {
    const takeOver = member && describeTakeOver(unassignedAccount, member.display_name)
    if (!takeOver) {
      return savePayer()
    }
    setConfirmation(takeOver)
    return KEEP_DRAFT
  }

  return (
    <FormScreen
      title={t(formerName ? `units.changePayer.${role}` : `units.addPayer.${role}`)}
      subtitle={getUnitName(unit)}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitPayer}
    >
      <MemberField
        isOptional={!!formerName}
        control={form.control}
        name="member"
        role={role === 'tenant' ? 'tenant' : 'unit_owner'}
        label={t(formerName ? `units.newPayer.${role}` : `units.payerRoles.${role}`)}
      />
      {formerName && (
        <>
          <DateField
            control={form.control}
            name="effective_date"
            label={t('units.lastDay', { name: formerName })}
          />
          <Notice message={t(`units.changePayerEffect.${role}`, { name: formerName })} />
        </>
      )}
      {confirmation && (
        <ConfirmDialog
          title={t('units.takeOverTitle')}
          message={confirmation}
          confirmLabel={t('common.save')}
          onConfirm={savePayer}
          onClose={() => setConfirmation(null)}
        />
      )}
    </FormScreen>
  )
}

export default PayerForm
