import { getPayableAmount } from '@/components/billing/billingLabels'
import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import Notice from '@/components/common/Notice'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import Sheet from '@/components/common/Sheet'
import Skeleton from '@/components/common/Skeleton'
import { useBillingAccount } from '@/hooks/api/billingAccounts'
import { useCopyText } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import { formatMoney } from '@/utils/money'

interface PaySheetProps {
  accountId: string
  onReportPayment: () => void
  onClose: () => void
}

const PaySheet = ({ accountId, onReportPayment, onClose }: PaySheetProps) => {
  const copyText = useCopyText()
  return (
    <Sheet
      layout="form"
      title={t('dues.howToPay')}
      onClose={onClose}
      footer={<Button label={t('dues.havePaid')} onPress={onReportPayment} />}
    >
      <QueryView query={useBillingAccount(accountId)} skeleton={<Skeleton rowCount={2} />}>
        {(account) => (
          <>
            <RowCard>
              {getPayableAmount(account) !== '' && (
                <DetailRow
                  label={t('billing.amount')}
                  value={formatMoney(getPayableAmount(account), account.currency)}
                />
              )}
              <DetailRow isCopyable label={t('billing.paymentReference')} value={account.payment_reference} />
            </RowCard>
            {account.payment_instructions ? (
              <Card>
                <AppText selectable>{account.payment_instructions}</AppText>
                <Button
                  isCompact
                  variant="outlined"
                  icon="content-copy"
                  label={t('dues.copyInstructions')}
                  onPress={() => copyText(account.payment_instructions)}
                />
              </Card>
            ) : (
              <Notice message={t('dues.noInstructions')} />
            )}
            <AppText variant="secondary">{t('dues.referenceHint')}</AppText>
          </>
        )}
      </QueryView>
    </Sheet>
  )
}

export default PaySheet
