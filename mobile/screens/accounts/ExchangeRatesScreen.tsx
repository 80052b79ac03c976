import { useState } from 'react'

import ImportRatesSheet from '@/components/accounts/ImportRatesSheet'
import MissingRates from '@/components/accounts/MissingRates'
import RateSheet from '@/components/accounts/RateSheet'
import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import FilterChips from '@/components/common/FilterChips'
import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import { getVisibleData } from '@/components/common/QueryView'
import Screen from '@/components/common/Screen'
import Tile from '@/components/common/Tile'
import { useMembership, usePortfolioWidePermission } from '@/context/MembershipContext'
import { useDeleteExchangeRate, useExchangeRates, useLedgerStatus } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { ExchangeRate } from '@/services/generated/api.schemas'
import { formatDate, getToday } from '@/utils/dates'
import { getNumberFormat } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'

const formatRate = (rate: string): string =>
  getNumberFormat({ maximumSignificantDigits: 6 }).format(Number(rate))

const ExchangeRatesScreen = () => {
  const { base_currency, portfolio_name, time_zone } = useMembership()
  const canManage = usePortfolioWidePermission('manage_finances')
  const { currencies = [], missing_rates: missingRates = [] } = getVisibleData(useLedgerStatus()) ?? {}
  const deleteRate = useDeleteExchangeRate()
  const [currency, setCurrency] = useState('')
  const [newRate, setNewRate] = useState<{ currency: string; date: string } | null>(null)
  const [deletedRateId, setDeletedRateId] = useState<string | null>(null)
  const [isImporting, setIsImporting] = useState(false)
  const importAction = { label: t('accounts.rates.import'), onPress: () => setIsImporting(true) }

  const renderRate = (rate: ExchangeRate) => (
    <ListRow
      title={`1 ${rate.currency} = ${formatRate(rate.rate)} ${base_currency}`}
      subtitle={formatDate(rate.date)}
      leading={<Tile label={rate.currency} />}
      trailing={
        canManage && (
          <IconButton
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => setDeletedRateId(rate.id)}
          />
        )
      }
    />
  )

  return (
    <Screen
      title={t('accounts.rates.title')}
      subtitle={portfolio_name}
      actions={canManage && <AppBarButton icon="file-import-outline" {...importAction} />}
    >
      <PagedList
        query={useExchangeRates({ currency: currency || undefined })}
        header={
          <>
            {missingRates.length > 0 && (
              <MissingRates rates={missingRates} onSelect={canManage ? setNewRate : undefined} />
            )}
            {(currencies.length > 0 || currency !== '') && (
              <FilterChips
                options={buildOptions(['', ...currencies], (code) => code || t('common.all'))}
                value={currency}
                onChange={setCurrency}
              />
            )}
          </>
        }
        renderRow={renderRate}
        emptyState={{
          icon: 'swap-horizontal',
          title: t('accounts.rates.emptyTitle'),
          message: t('accounts.rates.empty', { currency: base_currency }),
          actions: [canManage && { ...importAction, icon: 'file-import-outline' }],
        }}
        floatingAction={
          canManage && {
            label: t('accounts.rates.add'),
            onPress: () =>
              setNewRate(
                missingRates[0] ?? { currency: currency || (currencies[0] ?? ''), date: getToday(time_zone) },
              ),
          }
        }
      />
      {newRate && (
        <RateSheet currency={newRate.currency} date={newRate.date} onClose={() => setNewRate(null)} />
      )}
      {isImporting && <ImportRatesSheet onClose={() => setIsImporting(false)} />}
      {deletedRateId && (
        <ConfirmDialog
          isDestructive
          title={t('accounts.rates.deleteTitle')}
          message={t('accounts.rates.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteRate.mutateAsync(deletedRateId)}
          onClose={() => setDeletedRateId(null)}
        />
      )}
    </Screen>
  )
}

export default ExchangeRatesScreen
