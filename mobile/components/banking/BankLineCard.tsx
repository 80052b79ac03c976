import { getLineBadge } from '@/components/banking/bankLabels'
import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import type { BankLine } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

interface BankLineCardProps {
  line: BankLine
}

const BankLineCard = ({ line }: BankLineCardProps) => (
  <Card>
    <Headline
      label={formatDate(line.date)}
      value={formatMoney(line.amount, line.currency)}
      caption={line.counterparty_name || undefined}
      badge={getLineBadge(line.status)}
    />
    {!!line.description && <AppText selectable>{line.description}</AppText>}
  </Card>
)

export default BankLineCard
