import type { RouteTable, SessionState } from '@/navigation/types'
import ForgotPasswordScreen from '@/screens/auth/ForgotPasswordScreen'
import ResetPasswordScreen from '@/screens/auth/ResetPasswordScreen'
import SignInScreen from '@/screens/auth/SignInScreen'
import SignUpScreen from '@/screens/auth/SignUpScreen'
import VerifyEmailScreen from '@/screens/auth/VerifyEmailScreen'

export type AuthParams = {
  SignIn: undefined
  SignUp: undefined
  ForgotPassword: { email?: string } | undefined
  ResetPassword: { code?: string; email?: string } | undefined
  VerifyEmail: { code?: string } | undefined
}

const ALL_STATES: SessionState[] = ['guest', 'user', 'member']

export const authRoutes: RouteTable<AuthParams> = {
  SignIn: { component: SignInScreen, sessionStates: ['guest'] },
  SignUp: { component: SignUpScreen, path: 'sign-up', sessionStates: ['guest'] },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password', sessionStates: ['guest'] },
  ResetPassword: {
    component: ResetPasswordScreen,
    path: 'reset-password',
    presentation: 'fullScreen',
    sessionStates: ALL_STATES,
  },
  VerifyEmail: { component: VerifyEmailScreen, path: 'verify-email', sessionStates: ALL_STATES },
}
