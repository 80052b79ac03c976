import { getDirectionLabel } from '@/components/banking/bankLabels'
import BankLineCard from '@/components/banking/BankLineCard'
import LineOutcome from '@/components/banking/LineOutcome'
import LineReview from '@/components/banking/LineReview'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import { usePermission } from '@/context/MembershipContext'
import { useBankLine } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const BankLineScreen = ({ route }: RouteProps<'BankLine'>) => {
  const canMatch = usePermission('record_payments')
  return (
    <QueryScreen title={t('banking.line')} query={useBankLine(route.params.id)}>
      {(line) => (
        <Screen title={t('banking.line')} subtitle={getDirectionLabel(line.amount)}>
          <ScrollBody>
            <BankLineCard line={line} />
            {line.status === 'unmatched' && canMatch && <LineReview line={line} />}
            {line.status !== 'unmatched' && line.status !== 'queued' && <LineOutcome line={line} />}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default BankLineScreen
