import { useController } from 'react-hook-form'
import { Keyboard, StyleSheet, View } from 'react-native'

import AppTextInput from '@/components/common/AppTextInput'
import Icon from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useTheme } from '@/theme/ThemeContext'

const MAX_QUESTION_LENGTH = 1000
const CONTROL_HEIGHT = 48

interface QuestionInputProps {
  isBusy: boolean
  onAsk: (text: string) => void
}

const QuestionInput = ({ isBusy, onAsk }: QuestionInputProps) => {
  const { colors } = useTheme()
  const form = useAppForm({ draftKey: 'assistantQuestion', defaultValues: { text: '' } })
  const { value, onChange } = useController({ control: form.control, name: 'text' }).field
  const canSend = !isBusy && value.trim() !== ''

  const sendQuestion = () => {
    if (canSend) {
      onAsk(value.trim())
      form.discardDraft()
      Keyboard.dismiss()
    }
  }

  return (
    <View style={styles.row}>
      <View style={[styles.frame, { borderColor: colors.outline }]}>
        <AppTextInput
          aria-label={t('assistant.placeholder')}
          placeholder={t('assistant.placeholder')}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={sendQuestion}
          maxLength={MAX_QUESTION_LENGTH}
          maxFontSizeMultiplier={1.4}
          returnKeyType="send"
        />
      </View>
      <Touchable
        aria-label={t('assistant.send')}
        disabled={!canSend}
        onPress={sendQuestion}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        <Icon name="arrow-up" color="onPrimary" />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  frame: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_HEIGHT / 2,
  },
})

export default QuestionInput
