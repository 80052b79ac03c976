import { StyleSheet, View } from 'react-native'

import AnswerActionButton from '@/components/assistant/AnswerActionButton'
import AnswerChart from '@/components/assistant/AnswerChart'
import AnswerRecordRow from '@/components/assistant/AnswerRecordRow'
import CitationView from '@/components/assistant/CitationView'
import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import DetailRow from '@/components/common/DetailRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { AssistantMessage } from '@/services/generated/api.schemas'

const VISIBLE_RECORD_COUNT = 5

interface AnswerCardProps {
  question: string
  reply: AssistantMessage
}

const renderBody = ({ body, highlight }: AssistantMessage) => {
  const index = highlight ? body.indexOf(highlight) : -1
  if (index < 0) {
    return body
  }
  return (
    <>
      {body.slice(0, index)}
      <AppText variant="strong">{highlight}</AppText>
      {body.slice(index + highlight.length)}
    </>
  )
}

const AnswerCard = ({ question, reply }: AnswerCardProps) => {
  const navigation = useAppNavigation()
  const records = reply.records.slice(0, VISIBLE_RECORD_COUNT)
  return (
    <RowCard>
      <View aria-live="polite" style={styles.section}>
        <AppText selectable>{renderBody(reply)}</AppText>
        {!!reply.scope && <AppText variant="secondary">{reply.scope}</AppText>}
        {reply.has_legal_notice && (
          <Notice tone="warning" icon="scale-balance" message={t('leases.rules.notice')} />
        )}
        {reply.chart && <AnswerChart chart={reply.chart} />}
      </View>
      {reply.citations.map((citation) => (
        <CitationView key={citation.title} citation={citation} />
      ))}
      {reply.figures.map(({ name, value }) => (
        <DetailRow key={name} label={name} value={value} />
      ))}
      {records.map((record, index) => (
        <AnswerRecordRow key={index} record={record} />
      ))}
      {reply.record_count > records.length && (
        <Button
          variant="text"
          label={t('home.seeAllCount', { count: reply.record_count })}
          onPress={() => navigation.navigate('AnswerRecords', { id: reply.id, question })}
        />
      )}
      {reply.actions.length > 0 && (
        <View style={styles.section}>
          {reply.actions.map((action) => (
            <AnswerActionButton key={action.type} action={action} />
          ))}
        </View>
      )}
    </RowCard>
  )
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 14 },
})

export default AnswerCard
