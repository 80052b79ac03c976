import type { PropsWithChildren } from 'react'
import type { FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import type { AppBarProps } from '@/components/common/AppBar'
import Notice from '@/components/common/Notice'
import Screen from '@/components/common/Screen'
import SubmitButton, { type SubmitProps } from '@/components/forms/SubmitButton'
import { t } from '@/lang/i18n'
import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/layout'

interface FormScreenProps<Values extends FieldValues>
  extends
    PropsWithChildren,
    SubmitProps<Values>,
    Pick<AppBarProps, 'title' | 'subtitle' | 'actions' | 'backIcon'> {}

// The submit button sits on the keyboard, so the focused input must clear both.
const FOOTER_CLEARANCE = 110

const FormScreen = <Values extends FieldValues>({
  title,
  subtitle,
  actions,
  backIcon = 'close',
  children,
  ...submitProps
}: FormScreenProps<Values>) => (
  <Screen
    title={title}
    subtitle={subtitle}
    actions={actions}
    backIcon={backIcon}
    footer={<SubmitButton {...submitProps} />}
  >
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.fields}
    >
      {submitProps.form.hasRestoredDraft && (
        <Notice
          icon="history"
          message={t('common.form.draftRestored')}
          action={{ label: t('common.form.discardDraft'), onPress: submitProps.form.discardDraft }}
        />
      )}
      {children}
    </KeyboardAwareScrollView>
  </Screen>
)

const styles = StyleSheet.create({
  fields: { ...CONTENT_COLUMN, gap: 12, padding: SCREEN_PADDING },
})

export default FormScreen
