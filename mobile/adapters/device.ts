import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import * as Haptics from 'expo-haptics'
import { getCalendars, getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'

export interface DeviceLocale {
  languageCode: string
  regionCode: string | null
  currencyCode: string | null
  decimalSeparator: string
  timeZone: string
}

export interface DeviceAdapter {
  getName: () => string
  getLocale: () => DeviceLocale
  createUuid: () => string
  playSuccessHaptic: () => void
  keepSplashScreen: () => void
  hideSplashScreen: () => void
}

export const device: DeviceAdapter = {
  getName: () => Constants.deviceName ?? '',
  getLocale: () => {
    const [locale] = getLocales()
    return {
      languageCode: locale.languageCode ?? 'en',
      regionCode: locale.regionCode,
      currencyCode: locale.currencyCode,
      decimalSeparator: locale.decimalSeparator ?? '.',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    }
  },
  createUuid: randomUUID,
  playSuccessHaptic: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  keepSplashScreen: () => void SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: SplashScreen.hide,
}
