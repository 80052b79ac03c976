import { I18n } from 'i18n-js'

import type { DeviceLocale } from '@/adapters/device'
import type { en } from '@/lang/en'
import { LANGUAGES } from '@/lang/languages'
import { Observable } from '@/offline/Observable'
import type { Language } from '@/services/generated/api.schemas'

type KeyPaths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Table[Key]>}`
}[keyof Table & string]

export type TranslationKey = KeyPaths<typeof en>

const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[]

export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].name }))

const i18n = new I18n(
  Object.fromEntries(LANGUAGE_CODES.map((code) => [code, LANGUAGES[code].translations])),
  // Only %{name} is a placeholder: {{name}} is the syntax of users' message templates.
  { enableFallback: true, placeholder: /%\{(.*?)\}/gm },
)

for (const code of LANGUAGE_CODES) {
  i18n.pluralization.register(code, (_, count) => [LANGUAGES[code].getPluralCategory(count), 'other'])
}

const languageTag = new Observable('en')

const getPrimarySubtag = (code: string) => code.split('-')[0]

export const setLocale = ({
  languageCode,
  regionCode,
}: Pick<DeviceLocale, 'languageCode' | 'regionCode'>): void => {
  const language =
    LANGUAGE_CODES.find((code) => getPrimarySubtag(code) === getPrimarySubtag(languageCode)) ?? 'en'
  i18n.locale = language
  languageTag.setValue(regionCode ? `${language}-${regionCode}` : language)
}

/** Returns a function that removes the listener. */
export const addLocaleListener = languageTag.subscribe

/** Returns the app's language with the device's region, such as en-GB. */
export const getLanguageTag = languageTag.getValue

export const getLanguage = (): Language => i18n.locale as Language

export const isRightToLeftLanguage = (): boolean => i18n.locale === 'ar'

/** Returns the locale for `Intl`, with the Gregorian dates and Latin digits that the PDFs use. */
export const getFormatLocale = (): string => `${getLanguageTag()}-u-ca-gregory-nu-latn`

// A value such as "100 kr." or "5. Jan." brings its own full stop to the end of a sentence.
const DOUBLED_FULL_STOP = /([^.])\.\.(?= |$)/g

export const t = (key: TranslationKey, values?: Record<string, string | number>): string =>
  i18n.t(key, values).replace(DOUBLED_FULL_STOP, '$1.')
