import { useState } from 'react'

import BookLineSheet from '@/components/banking/BookLineSheet'
import MatchChoices from '@/components/banking/MatchChoices'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import { useIgnoreBankLine } from '@/hooks/api/banking'
import { useProperties } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { BankLineDetail, BankLineStatus } from '@/services/generated/api.schemas'
import { isPositive } from '@/utils/money'
import { showErrorToast, showToast } from '@/utils/toast'

interface LineReviewProps {
  line: BankLineDetail
}

const LineReview = ({ line }: LineReviewProps) => {
  const navigation = useAppNavigation()
  const ignoreLine = useIgnoreBankLine(line.id)
  const properties = useProperties({}).data
  const [isBooking, setIsBooking] = useState(false)
  const kind = isPositive(line.amount) ? 'income' : 'expense'

  const finishReview = (status: BankLineStatus) => {
    showToast(t(`banking.statuses.${status}`))
    navigation.goBack()
  }

  return (
    <>
      {line.review_reason && (
        <Notice tone="warning" message={t(`banking.reviewReasons.${line.review_reason}`)} />
      )}
      {kind === 'income' && <MatchChoices line={line} onMatch={() => finishReview('matched')} />}
      <RowCard>
        <ListRow
          title={t(`banking.book.${kind}`)}
          leading={<Tile icon="receipt-text-outline" />}
          onPress={() => setIsBooking(true)}
        />
        <ListRow
          title={t('banking.ignore')}
          subtitle={t('banking.ignoreHint')}
          leading={<Tile icon="eye-off-outline" tone="neutral" />}
          onPress={() =>
            ignoreLine.isPending ||
            ignoreLine.mutateAsync().then(() => finishReview('ignored'), showErrorToast)
          }
        />
      </RowCard>
      {isBooking && (
        <BookLineSheet
          line={line}
          kind={kind}
          defaultProperty={properties?.length === 1 ? properties[0] : undefined}
          onBook={() => finishReview('booked')}
          onClose={() => setIsBooking(false)}
        />
      )}
    </>
  )
}

export default LineReview
