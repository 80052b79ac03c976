import { getLanguage } from '@/lang/i18n'
import { LANGUAGES } from '@/lang/languages'

/** Joins `items` with the comma of the app's language. Hermes has no Intl.ListFormat. */
export const joinList = (items: string[]): string =>
  items.join(LANGUAGES[getLanguage()].listSeparator ?? ', ')

/** Joins the parts that are present, as in "Mill Court · 3B". */
export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ')

/** Adds a word joiner, without which a line can break between "-" and "€5". */
export const attachMinusSigns = (text: string): string => text.replace(/ -(?=\S)/g, ' -\u2060')

/** Lowers the case and removes accents, for searching. */
export const normalizeText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
