import LateFeeFields from '@/components/billing/LateFeeFields'
import { toLateFeeRule, toLateFeeValues } from '@/components/billing/lateFeeValues'
import TaxPercentField from '@/components/billing/TaxPercentField'
import QueryScreen from '@/components/common/QueryScreen'
import DateField from '@/components/forms/DateField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import ChargeRegulationWarnings from '@/components/leases/ChargeRegulationWarnings'
import { useMembership } from '@/context/MembershipContext'
import { useChangeCharge, useCharge } from '@/hooks/api/charges'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { ChargeSchedule } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface ChangeChargeFormProps {
  charge: ChargeSchedule
  onSaved: () => void
}

const ChangeChargeForm = ({ charge, onSaved }: ChangeChargeFormProps) => {
  const changeCharge = useChangeCharge(charge.id)
  const today = getToday(useMembership().time_zone)
  const form = useAppForm({
    draftKey: `changeCharge:${charge.id}`,
    defaultValues: {
      amount: charge.amount,
      effective_date: today,
      tax_percent: charge.tax_percent,
      ...toLateFeeValues(charge.late_fee_rule),
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={t('charges.changeTitle')}
      subtitle={joinDetails(charge.title, getUnitName(charge))}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (values) => {
        await changeCharge.mutateAsync({
          ...values,
          tax_percent: values.tax_percent || '0',
          late_fee_rule: toLateFeeRule(values),
        })
        onSaved()
      }}
    >
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t('billing.amount')}
        currency={charge.currency}
      />
      <DateField
        control={control}
        name="effective_date"
        label={t('charges.effectiveDate')}
        hint={t('charges.changeHint')}
      />
      <TaxPercentField control={control} name="tax_percent" />
      <LateFeeFields control={control} currency={charge.currency} />
      <ChargeRegulationWarnings control={control} charge={charge} />
    </FormScreen>
  )
}

const ChangeChargeScreen = ({ navigation, route }: RouteProps<'ChangeCharge'>) => (
  <QueryScreen title={t('charges.changeTitle')} query={useCharge(route.params.id)}>
    {(charge) => <ChangeChargeForm charge={charge} onSaved={navigation.goBack} />}
  </QueryScreen>
)

export default ChangeChargeScreen
