import { StyleSheet, View } from 'react-native'

import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import { useAssistantSuggestions } from '@/hooks/api/assistant'
import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/layout'

interface SuggestedQuestionsProps {
  /** These are left out. */
  askedQuestions: string[]
  onAsk: (text: string) => void
}

const SuggestedQuestions = ({ askedQuestions, onAsk }: SuggestedQuestionsProps) => {
  const questions = useAssistantSuggestions().data?.questions ?? []
  return (
    <View style={styles.row}>
      <ChipRow>
        {questions
          .filter((question) => !askedQuestions.includes(question))
          .map((question) => (
            <Chip key={question} label={question} onPress={() => onAsk(question)} />
          ))}
      </ChipRow>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, minHeight: 52, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
})

export default SuggestedQuestions
