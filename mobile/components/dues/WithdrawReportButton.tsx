import { useState } from 'react'

import Button from '@/components/common/Button'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useWithdrawPaymentReport } from '@/hooks/api/dues'
import { t } from '@/lang/i18n'

const WithdrawReportButton = ({ reportId }: { reportId: string }) => {
  const withdrawReport = useWithdrawPaymentReport()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        isDestructive
        variant="text"
        label={t('dues.report.withdraw')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('dues.report.title')}
          message={t('dues.report.withdrawMessage')}
          confirmLabel={t('dues.report.withdraw')}
          onConfirm={() => withdrawReport.mutateAsync(reportId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export default WithdrawReportButton
