import { Keyboard, StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import IconButton from '@/components/common/IconButton'
import Touchable from '@/components/common/Touchable'
import FieldFrame from '@/components/forms/FieldFrame'
import { t } from '@/lang/i18n'

interface PickerInputProps {
  label: string
  hint?: string
  errorMessage?: string
  text: string | undefined
  placeholder?: string
  icon?: IconName
  isOptional?: boolean
  isDisabled?: boolean
  onOpen: () => void
  /** Offered for an optional field that has a value. */
  onClear: () => void
}

/** A field that shows its value and opens a picker. */
const PickerInput = ({
  label,
  hint,
  errorMessage,
  text,
  placeholder,
  icon = 'chevron-down',
  isOptional,
  isDisabled,
  onOpen,
  onClear,
}: PickerInputProps) => {
  const isClearable = isOptional && !isDisabled && !!text
  const openPicker = () => {
    Keyboard.dismiss()
    onOpen()
  }
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        disabled={isDisabled}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText color={text ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.text}>
          {text || placeholder || t(isOptional ? 'common.optional' : 'common.choose')}
        </AppText>
        {!isClearable && <Icon name={icon} />}
      </Touchable>
      {isClearable && <IconButton icon="close" label={t('common.clear', { label })} onPress={onClear} />}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    paddingEnd: 8,
  },
  text: { flex: 1, fontSize: 16 },
})

export default PickerInput
