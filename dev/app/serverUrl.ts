import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** Returns the API's address on the host that served this bundle. */
export const getDevServerUrl = (): string => {
  const port = process.env.EXPO_PUBLIC_API_PORT || '8000'
  if (Platform.OS === 'web') {
    // The screenshot run stores the address of its own server.
    return localStorage.getItem('serverUrl') ?? `http://${location.hostname}:${port}`
  }
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${port}`
}
