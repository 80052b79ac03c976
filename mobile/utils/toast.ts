import Toast from 'react-native-toast-message'

import { getErrorMessage } from '@/services/apiErrors'

export type ToastType = 'success' | 'error' | 'info'

export const showToast = (message: string, type: ToastType = 'success'): void =>
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 2500 })

export const showErrorToast = (error: unknown): void => showToast(getErrorMessage(error), 'error')
