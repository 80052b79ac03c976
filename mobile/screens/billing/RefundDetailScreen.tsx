import PayerCard from '@/components/billing/PayerCard'
import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import Headline from '@/components/common/Headline'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import { useRefund } from '@/hooks/api/payments'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { getUnitName } from '@/utils/unitNames'

const RefundDetailScreen = ({ route }: RouteProps<'RefundDetail'>) => (
  <QueryScreen title={t('billing.refund.title')} query={useRefund(route.params.id)}>
    {(refund) => (
      <Screen title={t('billing.refund.title')} subtitle={getUnitName(refund)}>
        <ScrollBody>
          <Card>
            <Headline
              label={formatDate(refund.date)}
              value={formatMoney(refund.amount, refund.currency)}
              caption={refund.reason}
            />
          </Card>
          <PayerCard record={refund} />
          <RowCard>
            <DetailRow label={t('billing.method')} value={t(`billing.methods.${refund.method}`)} />
            {!!refund.reference && <DetailRow label={t('billing.reference')} value={refund.reference} />}
          </RowCard>
        </ScrollBody>
      </Screen>
    )}
  </QueryScreen>
)

export default RefundDetailScreen
