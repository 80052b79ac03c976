import { type ReactNode, useState } from 'react'

import { describeTransaction, getLineBadge } from '@/components/banking/bankLabels'
import FilterChips from '@/components/common/FilterChips'
import ListRow from '@/components/common/ListRow'
import PagedList, { type FloatingActionProps } from '@/components/common/PagedList'
import { useBankLines } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { BankLine, ListBankLinesParams } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { buildOptions } from '@/utils/options'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const GROUPS = ['to_review', 'reconciled', 'ignored'] as const

interface BankLineListProps extends FloatingActionProps {
  header: ReactNode
  filter: Pick<ListBankLinesParams, 'search' | 'bank_import'>
}

const BankLineList = ({ header, filter, floatingAction }: BankLineListProps) => {
  const navigation = useAppNavigation()
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('to_review')

  const renderLine = (line: BankLine) => {
    const row = describeTransaction(line)
    return (
      <ListRow
        {...row}
        subtitle={joinDetails(...line.payments.map(getUnitName), line.expense?.category_name) || row.subtitle}
        badge={getLineBadge(line.status)}
        onPress={() => navigation.push('BankLine', { id: line.id })}
      />
    )
  }

  return (
    <PagedList
      query={useBankLines({ ...filter, group })}
      header={
        <>
          {header}
          <FilterChips
            options={buildOptions(GROUPS, (value) => t(`banking.groups.${value}`))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      renderRow={renderLine}
      getSection={({ date }) => ({ title: formatDate(date) })}
      isFiltered={!!filter.search}
      floatingAction={floatingAction}
      emptyState={{
        icon: group === 'to_review' ? 'check' : 'bank-outline',
        tone: group === 'to_review' ? 'success' : 'neutral',
        title: t(`banking.emptyTitles.${group}`),
        message: t(`banking.emptyMessages.${group}`),
      }}
    />
  )
}

export default BankLineList
