import { useState } from 'react'

import type { BillingListProps } from '@/components/billing/billingSegments'
import ChargeRow from '@/components/billing/ChargeRow'
import FilterChips from '@/components/common/FilterChips'
import PagedList from '@/components/common/PagedList'
import { useCharges } from '@/hooks/api/charges'
import { t } from '@/lang/i18n'
import { buildOptions } from '@/utils/options'

const ChargeList = ({ header, filter, floatingAction }: BillingListProps) => {
  const [state, setState] = useState<'active' | 'ended'>('active')
  return (
    <PagedList
      query={useCharges({ ...filter, is_active: state === 'active' })}
      header={
        <>
          {header}
          <FilterChips
            options={buildOptions(['active', 'ended'], (value) => t(`charges.${value}`))}
            value={state}
            onChange={setState}
          />
        </>
      }
      renderRow={(charge) => <ChargeRow charge={charge} />}
      isFiltered={!!filter.search || state === 'ended'}
      floatingAction={floatingAction}
      emptyState={{
        icon: 'calendar-sync-outline',
        title: t('charges.emptyTitle'),
        message: t('charges.empty'),
      }}
    />
  )
}

export default ChargeList
