import { describeBalance, getPayerName } from '@/components/billing/billingLabels'
import Tile from '@/components/common/Tile'
import type { RecordSource } from '@/components/forms/RecordSheet'
import { useBillingAccounts } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import type { BillingAccount, ListBillingAccountsParams } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

export type Payer = Pick<BillingAccount, 'id' | 'payer_name' | 'property_name' | 'unit_label'>

export const describePayer = (payer: Payer, ...details: (string | false)[]) => ({
  title: getPayerName(payer),
  subtitle: joinDetails(payer.property_name, ...details),
  leading: <Tile label={payer.unit_label} />,
})

export const payerSource: RecordSource<BillingAccount, ListBillingAccountsParams> = {
  useRows: useBillingAccounts,
  describeRow: (account) => describePayer(account, describeBalance(account)),
  getEmptyState: () => ({
    icon: 'account-cash-outline',
    title: t('billing.payment.noAccountsTitle'),
    message: t('billing.payment.noAccounts'),
  }),
}
