import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import type { QueryState } from '@/components/common/QueryView'
import SearchBar from '@/components/common/SearchBar'
import Sheet from '@/components/common/Sheet'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { Option } from '@/utils/options'
import { normalizeText } from '@/utils/text'

const MAX_UNSEARCHED_OPTION_COUNT = 12

interface OptionSheetProps<Value extends string> {
  title: string
  /** The options, or a query that loads them. */
  options: Option<Value>[] | QueryState<Option<Value>[]>
  value: string | null
  onSelect: (value: Value) => void
  onClose: () => void
}

/** A sheet that closes when an option is chosen. A long list is searchable. */
const OptionSheet = <Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) => {
  const search = useSearch()

  const renderOption = (option: Option<Value>) => (
    <ListRow
      key={option.value}
      title={option.label}
      subtitle={option.description}
      isSelected={option.value === value}
      onPress={() => {
        onClose()
        onSelect(option.value)
      }}
    />
  )

  if (Array.isArray(options) && options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.map(renderOption)}
      </Sheet>
    )
  }

  const query = Array.isArray(options) ? { data: options, error: null, refetch: () => undefined } : options
  const searchText = normalizeText(search.text.trim())
  const rows = query.data
    ?.filter(({ label, description = '' }) => normalizeText(`${label} ${description}`).includes(searchText))
    .map((option) => ({ ...option, id: option.value }))
  return (
    <Sheet layout="list" title={title} onClose={onClose}>
      <PagedList
        query={{ ...query, data: rows }}
        header={<SearchBar search={search} />}
        renderRow={renderOption}
        emptyState={{
          icon: 'magnify',
          tone: 'neutral',
          title: t('common.states.noResultsTitle'),
          message: t('common.states.noResults'),
        }}
      />
    </Sheet>
  )
}

export default OptionSheet
