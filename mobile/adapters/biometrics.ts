import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication'

export interface BiometricsAdapter {
  isAvailable: () => Promise<boolean>
  /** Resolves to false when the check fails or is cancelled. */
  authenticate: (promptMessage: string, cancelLabel: string) => Promise<boolean>
}

export const biometrics: BiometricsAdapter = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  authenticate: async (promptMessage, cancelLabel) => {
    // The fallback is the account's password, so the phone's passcode is not offered.
    const result = await authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    })
    return result.success
  },
}
