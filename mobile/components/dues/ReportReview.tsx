import { useState } from 'react'

import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import ReasonSheet from '@/components/forms/ReasonSheet'
import { useConfirmPaymentReport, useDeclinePaymentReport } from '@/hooks/api/dues'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { PaymentReportDetail } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { showErrorToast } from '@/utils/toast'

/** The buttons with which staff confirm or decline a pending report. */
const ReportReview = ({ report }: { report: PaymentReportDetail }) => {
  const confirmReport = useConfirmPaymentReport(report.id)
  const declineReport = useDeclinePaymentReport(report.id)
  const form = useAppForm({
    draftKey: `confirmReport:${report.id}`,
    defaultValues: { amount: report.amount },
  })
  const [openSheet, setOpenSheet] = useState<'confirm' | 'decline' | null>(null)
  const matchingPayment = report.matching_payment

  return (
    <>
      {matchingPayment && (
        <Button
          label={t('dues.report.samePayment')}
          isLoading={confirmReport.isPending}
          onPress={() => confirmReport.mutateAsync({ payment: matchingPayment.id }).catch(showErrorToast)}
        />
      )}
      <Columns minColumnWidth={120}>
        <Button
          isDestructive
          variant="outlined"
          label={t('dues.report.decline')}
          onPress={() => setOpenSheet('decline')}
        />
        <Button
          variant={matchingPayment ? 'outlined' : 'filled'}
          label={t(matchingPayment ? 'dues.report.recordAnother' : 'settings.confirm')}
          onPress={() => setOpenSheet('confirm')}
        />
      </Columns>
      {openSheet === 'confirm' && (
        <FormSheet
          title={t('dues.report.confirmTitle')}
          message={t('dues.report.confirmMessage', { date: formatShortDate(report.date) })}
          form={form}
          submitLabel={t('billing.payment.record')}
          onSubmit={(values) => confirmReport.mutateAsync(values)}
          onClose={() => setOpenSheet(null)}
        >
          <MoneyField
            control={form.control}
            name="amount"
            label={t('billing.amount')}
            currency={report.currency}
          />
        </FormSheet>
      )}
      {openSheet === 'decline' && (
        <ReasonSheet
          isDestructive
          draftKey={`declineReport:${report.id}`}
          title={t('dues.report.decline')}
          message={t('dues.report.declineMessage')}
          submitLabel={t('dues.report.decline')}
          onSubmit={declineReport.mutateAsync}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  )
}

export default ReportReview
