import { useState } from 'react'

import AuthLayout from '@/components/auth/AuthLayout'
import InvitationNotice from '@/components/auth/InvitationNotice'
import PasswordSignInForm from '@/components/auth/PasswordSignInForm'
import PhoneSignInForm from '@/components/auth/PhoneSignInForm'
import SegmentedControl from '@/components/common/SegmentedControl'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { buildOptions } from '@/utils/options'

const METHODS = ['email', 'phoneCode'] as const

const SignInScreen = ({ navigation }: RouteProps<'SignIn'>) => {
  const [method, setMethod] = useState<(typeof METHODS)[number]>('email')

  return (
    <AuthLayout
      alternative={{
        question: t('auth.newHere'),
        label: t('auth.createAccount'),
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <InvitationNotice />
      <SegmentedControl
        options={buildOptions(METHODS, (value) => t(`auth.${value}`))}
        value={method}
        onChange={setMethod}
      />
      {method === 'email' ? <PasswordSignInForm /> : <PhoneSignInForm />}
    </AuthLayout>
  )
}

export default SignInScreen
