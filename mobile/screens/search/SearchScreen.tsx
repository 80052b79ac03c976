import { useState } from 'react'

import AppText from '@/components/common/AppText'
import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import { getRecordIcon } from '@/components/common/recordIcons'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import Tile from '@/components/common/Tile'
import { useMembership } from '@/context/MembershipContext'
import { useSearchResults } from '@/hooks/api/accounts'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { SearchResultType } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'

const SearchScreen = () => {
  const { portfolio_name } = useMembership()
  const openRecord = useOpenRecord()
  const search = useSearch()
  const [type, setType] = useState<SearchResultType>()
  const { data, error, refetch } = useSearchResults(search.query, type)
  const groups = search.query ? data?.groups : []
  const rows = groups?.flatMap((group) => group.results.map((result) => ({ ...result, group })))

  return (
    <Screen title={t('common.search')} subtitle={portfolio_name}>
      <PagedList
        query={{ data: rows, error, refetch }}
        header={
          <>
            <SearchBar autoFocus search={search} placeholder={t('search.placeholder')} />
            {type && (
              <ChipRow>
                <Chip
                  isSelected
                  icon="close"
                  label={t(`search.types.${type}`)}
                  onPress={() => setType(undefined)}
                />
              </ChipRow>
            )}
          </>
        }
        isFiltered={search.query !== undefined}
        getSection={({ group }) => ({
          title: t(`search.types.${group.type}`),
          action: group.has_more &&
            !type && { label: t('common.seeAll'), onPress: () => setType(group.type) },
        })}
        renderRow={({ id, title, subtitle, amount, currency, group }) => (
          <ListRow
            title={title}
            subtitle={subtitle}
            leading={<Tile icon={getRecordIcon(group.type)} />}
            value={amount && currency ? formatMoney(amount, currency) : undefined}
            onPress={openRecord(group.type, id)}
          />
        )}
        footer={type && groups?.[0]?.has_more && <AppText variant="secondary">{t('search.refine')}</AppText>}
        emptyState={{ icon: 'magnify', title: t('search.startTitle'), message: t('search.start') }}
      />
    </Screen>
  )
}

export default SearchScreen
