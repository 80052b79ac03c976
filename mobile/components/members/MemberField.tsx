import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import Button from '@/components/common/Button'
import PickerInput from '@/components/forms/PickerInput'
import RecordSheet from '@/components/forms/RecordSheet'
import { contactSource } from '@/components/members/memberSources'
import NewMemberSheet from '@/components/members/NewMemberSheet'
import { type FieldProps, useField } from '@/hooks/useField'
import { t } from '@/lang/i18n'
import type { Member } from '@/services/generated/api.schemas'

export type MemberChoice = Pick<Member, 'id' | 'display_name'>

interface MemberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  role: 'tenant' | 'unit_owner' | 'vendor'
}

/** Chooses a member with `role`, or adds one by name. Its form value is a MemberChoice, or null. */
const MemberField = <Values extends FieldValues>({ role, ...props }: MemberFieldProps<Values>) => {
  const { value, setValue, errorMessage } = useField<Values, MemberChoice | null>(props, {
    requiredMessage: t('common.form.requiredChoice'),
  })
  const [openSheet, setOpenSheet] = useState<'list' | 'new' | null>(null)

  const closeSheet = () => setOpenSheet(null)
  const selectMember = ({ id, display_name }: MemberChoice) => {
    setValue({ id, display_name })
    closeSheet()
  }
  return (
    <>
      <PickerInput
        {...props}
        text={value?.display_name}
        errorMessage={errorMessage}
        onOpen={() => setOpenSheet('list')}
        onClear={() => setValue(null)}
      />
      {openSheet === 'list' && (
        <RecordSheet
          title={props.label}
          source={contactSource}
          params={{ role: [role] }}
          selectedIds={value ? [value.id] : []}
          footer={
            <Button
              variant="outlined"
              icon="plus"
              label={t('properties.people.add')}
              onPress={() => setOpenSheet('new')}
            />
          }
          onSelect={selectMember}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'new' && <NewMemberSheet role={role} onAdded={selectMember} onClose={closeSheet} />}
    </>
  )
}

export default MemberField
