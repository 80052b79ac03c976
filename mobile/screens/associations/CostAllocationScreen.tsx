import { useState } from 'react'

import { formatConsumption } from '@/components/associations/associationLabels'
import CostShares from '@/components/associations/CostShares'
import { describeDueDate, getStatusBadge } from '@/components/billing/billingLabels'
import ActionMenu from '@/components/common/ActionMenu'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import Notice from '@/components/common/Notice'
import ProgressSummary from '@/components/common/ProgressSummary'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import ReasonSheet from '@/components/forms/ReasonSheet'
import { usePermission } from '@/context/MembershipContext'
import { useCancelCostAllocation, useCostAllocation } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { CostAllocationDetail } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const CostAllocationScreen = ({ navigation, route }: RouteProps<'CostAllocation'>) => {
  const { id } = route.params
  const canManage = usePermission('manage_billing')
  const cancellation = useCancelCostAllocation(id)
  const [isCancelling, setIsCancelling] = useState(false)
  const cancelLabel = t('associations.bills.cancel')

  const renderAllocation = (allocation: CostAllocationDetail) => {
    const { currency, method, total_consumption, consumption_unit, cancellation_reason } = allocation
    const menu = (
      <ActionMenu
        title={allocation.description}
        actions={[
          {
            label: t('associations.bills.next'),
            icon: 'repeat',
            onPress: () =>
              navigation.navigate('NewCostAllocation', { propertyId: allocation.property, previousId: id }),
          },
          { label: cancelLabel, icon: 'cancel', isDestructive: true, onPress: () => setIsCancelling(true) },
        ]}
      />
    )
    return (
      <Screen
        title={allocation.description}
        subtitle={allocation.property_name}
        actions={canManage && !cancellation_reason && menu}
      >
        <ScrollBody>
          <Card>
            <Headline
              label={t('associations.calculation.total')}
              value={formatMoney(allocation.amount, currency)}
              caption={joinDetails(
                describeDueDate(allocation.due_date),
                total_consumption && formatConsumption(total_consumption, consumption_unit),
              )}
              badge={
                cancellation_reason
                  ? getStatusBadge('void')
                  : { label: t(`associations.methods.${method}`), tone: 'info' }
              }
            />
            {cancellation_reason ? (
              <Notice tone="neutral" message={cancellation_reason} />
            ) : (
              <ProgressSummary
                currency={currency}
                parts={[
                  { label: t('home.paid'), amount: allocation.paid_amount, color: 'chartPaid' },
                  { label: t('billing.leftToPay'), amount: allocation.outstanding_amount, color: 'chartDue' },
                ]}
              />
            )}
          </Card>
          <CostShares
            shares={allocation.shares}
            method={method}
            currency={currency}
            consumptionUnit={consumption_unit}
          />
        </ScrollBody>
        {isCancelling && (
          <ReasonSheet
            isDestructive
            draftKey={`cancelCostAllocation:${id}`}
            title={cancelLabel}
            message={t('associations.bills.cancelMessage')}
            submitLabel={cancelLabel}
            onSubmit={cancellation.mutateAsync}
            onClose={() => setIsCancelling(false)}
          />
        )}
      </Screen>
    )
  }

  return (
    <QueryScreen title={t('associations.bills.detail')} query={useCostAllocation(id)}>
      {renderAllocation}
    </QueryScreen>
  )
}

export default CostAllocationScreen
