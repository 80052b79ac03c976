import ReasonSheet from '@/components/forms/ReasonSheet'
import { useWriteOffDebt } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

interface WriteOffSheetProps {
  accountId: string
  /** Limits the write-off to one invoice. */
  invoiceId?: string
  onClose: () => void
}

const WriteOffSheet = ({ accountId, invoiceId, onClose }: WriteOffSheetProps) => {
  const writeOffDebt = useWriteOffDebt(accountId)
  return (
    <ReasonSheet
      isDestructive
      draftKey={`writeOff:${invoiceId ?? accountId}`}
      title={t('leases.settlement.writeOff')}
      message={t('billing.writeOff.message')}
      submitLabel={t('billing.writeOff.submit')}
      onSubmit={async ({ reason }) => {
        await writeOffDebt.mutateAsync({ reason, invoice: invoiceId })
        showToast(t('billing.payment.kinds.write_off'))
      }}
      onClose={onClose}
    />
  )
}

export default WriteOffSheet
