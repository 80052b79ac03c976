import FormSheet from '@/components/forms/FormSheet'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import MemberField, { type MemberChoice } from '@/components/members/MemberField'
import { useAssignVendor } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { requireValue } from '@/utils/requireValue'

const AssignVendorSheet = ({ order, ...sheetProps }: ActionSheetProps) => {
  const assignVendor = useAssignVendor(order.id)
  const form = useAppForm({
    draftKey: `workOrder:${order.id}:assign`,
    defaultValues: { vendor_member: null as MemberChoice | null },
  })
  return (
    <FormSheet
      {...sheetProps}
      message={t('maintenance.messages.assign')}
      form={form}
      submitLabel={sheetProps.title}
      onSubmit={({ vendor_member }) =>
        assignVendor.mutateAsync({ vendor_member: requireValue(vendor_member, 'vendor_member').id })
      }
    >
      <MemberField
        control={form.control}
        name="vendor_member"
        label={t('portfolios.roles.vendor')}
        role="vendor"
      />
    </FormSheet>
  )
}

export default AssignVendorSheet
