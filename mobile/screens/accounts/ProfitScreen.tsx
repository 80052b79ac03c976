import ProfitSection from '@/components/accounts/ProfitSection'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const ProfitScreen = ({ route }: RouteProps<'ProfitAndLoss'>) => {
  const { subject, start_date, end_date, ...scope } = route.params
  return (
    <Screen title={subject} subtitle={t('accounts.segments.profit')}>
      <ScrollBody>
        <ProfitSection scope={scope} subject={subject} initialRange={{ start_date, end_date }} />
      </ScrollBody>
    </Screen>
  )
}

export default ProfitScreen
