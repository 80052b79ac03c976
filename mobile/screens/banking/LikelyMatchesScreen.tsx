import { describeTransaction } from '@/components/banking/bankLabels'
import { describePayer } from '@/components/banking/payerSource'
import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import { getVisibleData } from '@/components/common/QueryView'
import Screen from '@/components/common/Screen'
import SelectionList from '@/components/common/SelectionList'
import { useConfirmLikelyMatches, useLikelyMatches } from '@/hooks/api/banking'
import { useRowSelection } from '@/hooks/useRowSelection'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatShortDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { showErrorToast, showToast } from '@/utils/toast'

const LikelyMatchesScreen = ({ navigation, route }: RouteProps<'LikelyMatches'>) => {
  const query = useLikelyMatches(route.params.id)
  const confirmMatches = useConfirmLikelyMatches(route.params.id)
  const matches = getVisibleData(query) ?? []
  const selection = useRowSelection(matches)
  const lines = selection.selectedRows.map(({ id }) => id)

  const finishReview = () => {
    showToast(t('banking.statuses.matched'))
    navigation.goBack()
  }

  return (
    <Screen
      title={t('banking.likely.title')}
      footer={
        matches.length > 0 && (
          <Button
            label={t('banking.split.submit')}
            isDisabled={lines.length === 0}
            isLoading={confirmMatches.isPending}
            onPress={() => confirmMatches.mutateAsync({ lines }).then(finishReview, showErrorToast)}
          />
        )
      }
    >
      <SelectionList
        query={query}
        selection={selection}
        header={matches.length > 0 && <Notice message={t('banking.likely.hint')} />}
        describeRow={(match) => ({
          ...describePayer(match.account, formatShortDate(match.date), describeTransaction(match).title),
          value: formatMoney(match.amount, match.currency),
        })}
        emptyState={{
          icon: 'check',
          tone: 'success',
          title: t('banking.emptyTitles.to_review'),
          message: t('banking.likely.empty'),
        }}
      />
    </Screen>
  )
}

export default LikelyMatchesScreen
