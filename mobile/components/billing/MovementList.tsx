import type { ReactNode } from 'react'

import MovementRow from '@/components/billing/MovementRow'
import PagedList, { type ListQuery } from '@/components/common/PagedList'
import { t } from '@/lang/i18n'
import type { Movement } from '@/services/generated/api.schemas'
import { formatMonthAndYear } from '@/utils/dates'

interface MovementListProps {
  query: ListQuery<Movement>
  header?: ReactNode
}

const MovementList = (props: MovementListProps) => (
  <PagedList
    {...props}
    renderRow={(movement) => <MovementRow movement={movement} />}
    getSection={({ date }) => ({ title: formatMonthAndYear(date) })}
    emptyState={{
      icon: 'book-open-outline',
      title: t('billing.account.noMovementsTitle'),
      message: t('billing.account.noMovements'),
    }}
  />
)

export default MovementList
