import { reloadAppAsync } from 'expo'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import * as Haptics from 'expo-haptics'
import { getCalendars, getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'
import { I18nManager } from 'react-native'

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
  isRightToLeft: () => boolean
  /** Restarts the app, since the layout direction is fixed at start. */
  setRightToLeft: (isRightToLeft: boolean) => Promise<void>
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
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft: (isRightToLeft) => {
    I18nManager.allowRTL(isRightToLeft)
    I18nManager.forceRTL(isRightToLeft)
    return reloadAppAsync()
  },
  createUuid: randomUUID,
  playSuccessHaptic: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  keepSplashScreen: () => void SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: SplashScreen.hide,
}
