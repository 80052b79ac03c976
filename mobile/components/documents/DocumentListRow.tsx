import ListRow from '@/components/common/ListRow'
import DocumentTile from '@/components/documents/DocumentTile'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { DocumentRow } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface DocumentListRowProps {
  document: DocumentRow
  /** Leaves out the unit, which the screen already names. */
  isInUnit?: boolean
}

const DocumentListRow = ({ document, isInUnit }: DocumentListRowProps) => {
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={document.title}
      subtitle={joinDetails(
        !isInUnit && getUnitName(document),
        formatShortDate(document.created_at),
        ...document.tags,
      )}
      leading={<DocumentTile document={document} />}
      onPress={() => navigation.push('DocumentDetail', { id: document.id })}
    />
  )
}

export default DocumentListRow
