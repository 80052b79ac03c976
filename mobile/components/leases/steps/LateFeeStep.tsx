import { useWatch } from 'react-hook-form'

import LateFeeFields from '@/components/billing/LateFeeFields'
import { toLateFeeRule } from '@/components/billing/lateFeeValues'
import AppText from '@/components/common/AppText'
import type { LeaseStepProps } from '@/components/leases/leaseValues'
import RegulationWarnings from '@/components/leases/RegulationWarnings'
import { t } from '@/lang/i18n'
import { requireValue } from '@/utils/requireValue'

const LateFeeStep = ({ form }: LeaseStepProps) => {
  const { unit, rent, frequency } = form.getValues()
  const { id, currency } = requireValue(unit, 'unit')
  const rule = toLateFeeRule({ late_fee_rule: useWatch({ control: form.control, name: 'late_fee_rule' }) })
  return (
    <>
      <AppText color="textSecondary">{t('leases.builder.lateFeeHint')}</AppText>
      <LateFeeFields control={form.control} currency={currency} />
      {rule && <RegulationWarnings terms={{ unit: id, rent, frequency, late_fee_rule: rule }} />}
    </>
  )
}

export default LateFeeStep
