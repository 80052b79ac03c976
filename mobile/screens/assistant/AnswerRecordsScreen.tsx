import AnswerRecordRow from '@/components/assistant/AnswerRecordRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import { useAssistantRecords } from '@/hooks/api/assistant'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const AnswerRecordsScreen = ({ route }: RouteProps<'AnswerRecords'>) => {
  const query = useAssistantRecords(route.params.id)
  // Two alerts can open the same record, so a record's id is not a unique key.
  const rows = query.data?.map((record, index) => ({ id: String(index), record }))
  return (
    <Screen title={t('assistant.records.title')} subtitle={route.params.question}>
      <PagedList
        query={{ ...query, data: rows }}
        renderRow={({ record }) => <AnswerRecordRow record={record} />}
        emptyState={{
          icon: 'creation',
          title: t('assistant.records.emptyTitle'),
          message: t('assistant.records.empty'),
        }}
      />
    </Screen>
  )
}

export default AnswerRecordsScreen
