import { StyleSheet, View } from 'react-native'

import CurrentPasswordField from '@/components/auth/CurrentPasswordField'
import Button from '@/components/common/Button'
import EmailField from '@/components/forms/EmailField'
import SubmitControls from '@/components/forms/SubmitControls'
import { useSignIn } from '@/hooks/api/auth'
import { useAppForm } from '@/hooks/useAppForm'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const PasswordSignInForm = () => {
  const navigation = useAppNavigation()
  const signIn = useSignIn()
  const form = useAppForm({ draftKey: null, defaultValues: { email: '', password: '' } })
  const submit = useFormSubmit(form, signIn.mutateAsync)

  return (
    <>
      <EmailField control={form.control} name="email" label={t('auth.email')} autoComplete="email" />
      <CurrentPasswordField control={form.control} name="password" onSubmitEditing={submit.submitForm} />
      <View style={styles.link}>
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
      <SubmitControls label={t('auth.signIn')} submit={submit} />
    </>
  )
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginVertical: -8 },
})

export default PasswordSignInForm
