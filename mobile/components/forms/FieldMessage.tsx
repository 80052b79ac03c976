import { StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'

interface FieldMessageProps {
  hint?: string
  errorMessage?: string
}

const FieldMessage = ({ hint, errorMessage }: FieldMessageProps) =>
  !!(errorMessage || hint) && (
    <AppText
      variant="caption"
      color={errorMessage ? 'danger' : undefined}
      role={errorMessage ? 'alert' : undefined}
      style={styles.message}
    >
      {errorMessage || hint}
    </AppText>
  )

const styles = StyleSheet.create({
  message: { paddingHorizontal: 14 },
})

export default FieldMessage
