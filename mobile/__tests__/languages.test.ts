import { setLocale, t } from '@/lang/i18n'
import { LANGUAGES } from '@/lang/languages'

type Table = { [key: string]: string | Table }

const COUNTS = [0, 1, 2, 3, 11, 100]

const isPlural = (value: Table) => Object.keys(value).join() === 'one,other'

/** Pairs each English text or plural with its translation. */
const listEntries = (
  english: Table,
  translated: Table = {},
  prefix = '',
): { key: string; source: string | Table; translation?: string | Table }[] =>
  Object.entries(english).flatMap(([key, source]) =>
    typeof source === 'string' || isPlural(source)
      ? [{ key: prefix + key, source, translation: translated[key] }]
      : listEntries(source, translated[key] as Table, `${prefix}${key}.`),
  )

const listPlaceholders = (text?: string | Table) =>
  text && [...new Set(JSON.stringify(text).match(/%\{\w+\}/g))].sort()

describe.each(Object.entries(LANGUAGES))('%s', (_, { translations, getPluralCategory }) => {
  const entries = listEntries(LANGUAGES.en.translations as Table, translations as Table)

  it('has every text, with the same placeholders as English', () => {
    expect(entries.map(({ key, translation }) => [key, listPlaceholders(translation)])).toEqual(
      entries.map(({ key, source }) => [key, listPlaceholders(source)]),
    )
  })

  it('has every plural form that its rules select', () => {
    const incompleteEntries = entries.filter(
      ({ source, translation = {} }) =>
        typeof source !== 'string' &&
        COUNTS.some((count) => !(translation as Table)[getPluralCategory(count)]),
    )

    expect(incompleteEntries).toEqual([])
  })
})

it('selects the Arabic dual for a count of two', () => {
  setLocale({ languageCode: 'ar', regionCode: 'AE' })

  expect(t('units.count', { count: 2 })).toBe('وحدتان')
})
