import type { RouteTable } from '@/navigation/types'
import SignInScreen from '@/screens/auth/SignInScreen'
import SignUpScreen from '@/screens/auth/SignUpScreen'

export type AuthParams = {
  SignIn: undefined
  SignUp: undefined
}

export const authRoutes: RouteTable<AuthParams> = {
  SignIn: { component: SignInScreen, sessionStates: ['guest'] },
  SignUp: { component: SignUpScreen, path: 'sign-up', sessionStates: ['guest'] },
}
