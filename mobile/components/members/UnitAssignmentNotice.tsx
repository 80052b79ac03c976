import Notice from '@/components/common/Notice'
import { useUnassignedAccount } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import type { Role, Unit } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'

interface UnitAssignmentNoticeProps {
  unit: Unit
  role: Role
}

/** Says whom a new tenant or owner replaces, or which balance they take over. */
const UnitAssignmentNotice = ({ unit, role }: UnitAssignmentNoticeProps) => {
  const payerRole = role === 'tenant' ? 'tenant' : 'owner'
  const formerName = unit[`${payerRole}_name`]
  const account = useUnassignedAccount(unit.id, payerRole)

  if (formerName) {
    return <Notice tone="warning" message={t('members.replaces', { name: formerName })} />
  }
  if (account && isPositive(account.balance_due)) {
    return (
      <Notice
        tone="warning"
        message={t('members.takesDebt', { amount: formatMoney(account.balance_due, account.currency) })}
      />
    )
  }
  if (account && isPositive(account.credit_amount)) {
    return (
      <Notice
        tone="warning"
        message={t('members.takesCredit', { amount: formatMoney(account.credit_amount, account.currency) })}
      />
    )
  }
  return null
}

export default UnitAssignmentNotice
