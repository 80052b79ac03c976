import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import FormSheet from '@/components/forms/FormSheet'
import RecordListField from '@/components/forms/RecordListField'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import { contactSource } from '@/components/members/memberSources'
import NewMemberSheet from '@/components/members/NewMemberSheet'
import { useRequestQuotes } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Member } from '@/services/generated/api.schemas'

const RequestQuotesSheet = ({ order, ...sheetProps }: ActionSheetProps) => {
  const requestQuotes = useRequestQuotes(order.id)
  const [isAddingVendor, setIsAddingVendor] = useState(false)
  const form = useAppForm({
    draftKey: `workOrder:${order.id}:quoteRequest`,
    defaultValues: { vendor_members: [] as Member[] },
  })
  const vendors = useWatch({ control: form.control, name: 'vendor_members' })
  return (
    <FormSheet
      {...sheetProps}
      message={t('maintenance.quotes.request')}
      form={form}
      submitLabel={t('maintenance.form.send')}
      onSubmit={() => requestQuotes.mutateAsync({ vendor_members: vendors.map(({ id }) => id) })}
    >
      <RecordListField
        control={form.control}
        name="vendor_members"
        label={t('maintenance.quotes.vendors')}
        source={contactSource}
        params={{ role: ['vendor'] }}
      />
      {vendors
        .filter(({ has_login }) => !has_login)
        .map(({ id, display_name }) => (
          <Notice key={id} message={t('maintenance.quotes.noLogin', { name: display_name })} />
        ))}
      <Button
        variant="text"
        icon="plus"
        label={t('properties.people.add')}
        onPress={() => setIsAddingVendor(true)}
      />
      {isAddingVendor && (
        <NewMemberSheet
          role="vendor"
          onAdded={(vendor) =>
            form.setValue('vendor_members', [...vendors, vendor], { shouldValidate: true })
          }
          onClose={() => setIsAddingVendor(false)}
        />
      )}
    </FormSheet>
  )
}

export default RequestQuotesSheet
