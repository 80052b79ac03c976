import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import LeaseTerms from '@/components/leases/LeaseTerms'
import { type LeaseStepProps, buildLeaseRequest } from '@/components/leases/leaseValues'
import { t } from '@/lang/i18n'
import { formatMoney } from '@/utils/money'
import { requireValue } from '@/utils/requireValue'
import { getUnitName } from '@/utils/unitNames'

const LeasePreviewStep = ({ form }: LeaseStepProps) => {
  const values = form.getValues()
  const unit = requireValue(values.unit, 'unit')
  const { late_fee_rule: rule, ...request } = buildLeaseRequest(values)
  return (
    <>
      <Card>
        <Headline
          label={t(`charges.frequencies.${values.frequency}`)}
          value={formatMoney(values.rent, unit.currency)}
          caption={getUnitName(unit)}
        />
      </Card>
      <LeaseTerms
        terms={{
          ...request,
          currency: unit.currency,
          tenant_name: requireValue(values.tenant_member, 'tenant_member').display_name,
          late_fee_rule: rule && { cap_percent: null, ...rule },
        }}
      />
    </>
  )
}

export default LeasePreviewStep
