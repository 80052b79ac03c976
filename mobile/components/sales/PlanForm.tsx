import { useWatch } from 'react-hook-form'

import LateFeeFields from '@/components/billing/LateFeeFields'
import { toLateFeeRule } from '@/components/billing/lateFeeValues'
import Notice from '@/components/common/Notice'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import RecordField from '@/components/forms/RecordField'
import SwitchField from '@/components/forms/SwitchField'
import MemberField from '@/components/members/MemberField'
import { unitSource } from '@/components/properties/recordSources'
import {
  buildPlanValues,
  buildStageRequests,
  calculateRunningTotal,
  type PlanValues,
} from '@/components/sales/planValues'
import StageEditor from '@/components/sales/StageEditor'
import { useMembership } from '@/context/MembershipContext'
import { useSavePaymentPlan } from '@/hooks/api/sales'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PaymentPlanDetail, Unit } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { requireValue } from '@/utils/requireValue'
import { showToast } from '@/utils/toast'

interface PlanFormProps {
  unit?: Unit
  /** The plan to edit. */
  plan?: PaymentPlanDetail
}

const PlanForm = ({ unit, plan }: PlanFormProps) => {
  const navigation = useAppNavigation()
  const { base_currency, time_zone } = useMembership()
  const savePlan = useSavePaymentPlan(plan?.id)
  const today = getToday(unit?.time_zone ?? time_zone)
  const form = useAppForm({
    draftKey: `paymentPlan:${plan?.id ?? unit?.id}`,
    defaultValues: buildPlanValues(today, unit, plan),
  })
  const { control } = form
  const chosenUnit = useWatch({ control, name: 'unit' })
  const currency = (plan ?? chosenUnit)?.currency ?? base_currency
  const runningTotal = calculateRunningTotal(useWatch({ control }) as PlanValues, currency)

  const submitPlan = async (values: PlanValues) => {
    const { id } = await savePlan.mutateAsync({
      unit: plan?.unit ?? requireValue(values.unit, 'unit').id,
      buyer_member: plan?.buyer_member ?? requireValue(values.buyer_member, 'buyer_member').id,
      total_price: values.total_price,
      is_reservation: values.is_reservation,
      stages: buildStageRequests(values),
      late_fee_rule: toLateFeeRule(values),
    })
    showToast(t('common.saved'))
    if (plan) {
      navigation.goBack()
    } else {
      navigation.replace('PaymentPlan', { id })
    }
  }

  return (
    <FormScreen
      title={t(plan ? 'sales.edit' : 'sales.add')}
      subtitle={runningTotal.text}
      form={form}
      submitLabel={t(plan ? 'common.save' : 'sales.submit')}
      onSubmit={submitPlan}
    >
      {!plan && (
        <>
          <RecordField
            control={control}
            name="unit"
            label={t('properties.unit')}
            source={unitSource}
            params={{ is_vacant: true }}
          />
          <MemberField control={control} name="buyer_member" label={t('sales.buyer')} role="unit_owner" />
        </>
      )}
      <MoneyField isLarge control={control} name="total_price" label={t('sales.price')} currency={currency} />
      <StageEditor
        form={form}
        propertyId={(plan ?? chosenUnit)?.property}
        currency={currency}
        bookingDate={plan ? undefined : today}
      />
      <Notice tone={runningTotal.isComplete ? 'success' : 'warning'} message={runningTotal.text} />
      {!plan && (
        <>
          <SwitchField control={control} name="is_reservation" label={t('sales.isReservation')} />
          <LateFeeFields control={control} currency={currency} />
        </>
      )}
    </FormScreen>
  )
}

export default PlanForm
