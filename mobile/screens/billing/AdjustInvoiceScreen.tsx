import AdjustmentForm from '@/components/billing/AdjustmentForm'
import QueryScreen from '@/components/common/QueryScreen'
import { useInvoice } from '@/hooks/api/invoices'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const AdjustInvoiceScreen = ({ navigation, route }: RouteProps<'AdjustInvoice'>) => (
  <QueryScreen title={t('billing.adjustment.title')} query={useInvoice(route.params.id)}>
    {(invoice) => <AdjustmentForm invoice={invoice} onSaved={navigation.goBack} />}
  </QueryScreen>
)

export default AdjustInvoiceScreen
