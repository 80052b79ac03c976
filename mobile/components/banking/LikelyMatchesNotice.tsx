import Notice from '@/components/common/Notice'
import { usePermission } from '@/context/MembershipContext'
import { useLikelyMatches } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatNumber } from '@/utils/numbers'

interface LikelyMatchesNoticeProps {
  importId: string
}

const LikelyMatchesNotice = ({ importId }: LikelyMatchesNoticeProps) => {
  const navigation = useAppNavigation()
  const canMatch = usePermission('record_payments')
  const matchCount = useLikelyMatches(importId).data?.length
  if (!canMatch || !matchCount) {
    return null
  }
  return (
    <Notice
      icon="account-check-outline"
      message={t('banking.likely.count', { total: formatNumber(matchCount) })}
      action={{
        label: t('banking.likely.review'),
        onPress: () => navigation.push('LikelyMatches', { id: importId }),
      }}
    />
  )
}

export default LikelyMatchesNotice
