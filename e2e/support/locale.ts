import { setLocale } from '@/lang/i18n'

/** The language and region of a screenshot run, such as de-DE. */
export const LOCALE = process.env.SCREENSHOT_LOCALE ?? 'en-GB'

const [languageCode, regionCode] = LOCALE.split(/-(?=[A-Z]{2}$)/) as [string, string]

export const LANGUAGE = languageCode

setLocale({ languageCode, regionCode })
