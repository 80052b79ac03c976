import SplitForm from '@/components/banking/SplitForm'
import QueryScreen from '@/components/common/QueryScreen'
import { useBankLine } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const SplitBankLineScreen = ({ route }: RouteProps<'SplitBankLine'>) => (
  <QueryScreen title={t('banking.split.title')} query={useBankLine(route.params.id)}>
    {(line) => <SplitForm line={line} />}
  </QueryScreen>
)

export default SplitBankLineScreen
