import { I18n } from 'i18n-js'

import type { DeviceLocale } from '@/adapters/device'
import { en } from '@/lang/en'

type KeyPaths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Table[Key]>}`
}[keyof Table & string]

export type TranslationKey = KeyPaths<typeof en>

// Only %{name} is a placeholder: {{name}} is the syntax of users' message templates.
const i18n = new I18n({ en }, { enableFallback: true, placeholder: /%\{(.*?)\}/gm })

let languageTag = 'en'

export const setLocale = ({
  languageCode,
  regionCode,
}: Pick<DeviceLocale, 'languageCode' | 'regionCode'>): void => {
  i18n.locale = languageCode in i18n.translations ? languageCode : 'en'
  languageTag = regionCode ? `${i18n.locale}-${regionCode}` : i18n.locale
}

/** Returns the app's language with the device's region, such as en-GB. */
export const getLanguageTag = (): string => languageTag

/** Returns the locale for `Intl`, with the Gregorian dates and Latin digits that the PDFs use. */
export const getFormatLocale = (): string => `${languageTag}-u-ca-gregory-nu-latn`

export const t = (key: TranslationKey, values?: Record<string, string | number>): string =>
  i18n.t(key, values)
