import Notice from '@/components/common/Notice'
import { usePermission, usePortfolioWidePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const RatePendingNotice = ({ message }: { message: string }) => {
  const navigation = useAppNavigation()
  const canView = usePermission('view_finances')
  const label = t(usePortfolioWidePermission('manage_finances') ? 'accounts.rates.add' : 'home.view')
  return (
    <Notice
      tone="warning"
      icon="swap-horizontal"
      message={message}
      action={canView && { label, onPress: () => navigation.navigate('ExchangeRates') }}
    />
  )
}

export default RatePendingNotice
