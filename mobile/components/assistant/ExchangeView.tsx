import { ActivityIndicator, StyleSheet, View } from 'react-native'

import AnswerCard from '@/components/assistant/AnswerCard'
import type { Exchange } from '@/components/assistant/exchanges'
import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import Chip from '@/components/common/Chip'
import Notice from '@/components/common/Notice'
import { t } from '@/lang/i18n'
import { getErrorMessage } from '@/services/apiErrors'
import { useTheme } from '@/theme/ThemeContext'

interface ExchangeViewProps {
  exchange: Exchange
  /** The server accepts only the choices of the latest reply. */
  isLatest: boolean
  onAsk: (text: string) => void
}

const ExchangeView = ({ exchange: { question, reply, error }, isLatest, onAsk }: ExchangeViewProps) => {
  const { colors } = useTheme()
  return (
    <>
      <View style={[styles.question, { backgroundColor: colors.primary }]}>
        <AppText selectable color="onPrimary">
          {question}
        </AppText>
      </View>
      {reply && <AnswerCard question={question} reply={reply} />}
      {isLatest && !!reply?.choices.length && (
        <View style={styles.choices}>
          {reply.choices.map((choice) => (
            <Chip key={choice} icon="arrow-right" label={choice} onPress={() => onAsk(choice)} />
          ))}
        </View>
      )}
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => onAsk(question) }}
        />
      )}
      {!reply && !error && (
        <Card aria-busy aria-live="polite" style={styles.progress}>
          <ActivityIndicator color={colors.primary} />
          <AppText variant="secondary">{t('assistant.answering')}</AppText>
        </Card>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  question: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomEndRadius: 4,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -4 },
  progress: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start' },
})

export default ExchangeView
