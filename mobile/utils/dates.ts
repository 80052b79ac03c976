// A calendar date is a YYYY-MM-DD string, and an instant is an ISO 8601 string.
import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { isToday } from 'date-fns/isToday'
import { parseISO } from 'date-fns/parseISO'

import { getFormatLocale } from '@/lang/i18n'

// Constructing a format is slow on Hermes, and a list formats several values per row.
const dateFormats = new Map<string, Intl.DateTimeFormat>()

const getDateFormat = (
  options: Intl.DateTimeFormatOptions,
  locale = getFormatLocale(),
): Intl.DateTimeFormat => {
  const cacheKey = JSON.stringify([locale, options])
  const format = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options)
  dateFormats.set(cacheKey, format)
  return format
}

export const toIsoDate = (date: Date): string => formatISO(date, { representation: 'date' })

export const getToday = (timeZone: string): string => {
  const format = getDateFormat({ timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }, 'en-US')
  const [month, day, year] = format.format(new Date()).split('/')
  return `${year}-${month}-${day}`
}

export const addCalendarDays = (date: string, dayCount: number): string =>
  toIsoDate(addDays(parseISO(date), dayCount))

/** Returns the days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export const countDays = (startDate: string, endDate: string): number =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate))

export const formatDateParts = (value: string, options: Intl.DateTimeFormatOptions): string =>
  getDateFormat(options).format(parseISO(value))

/** A no-break space keeps the day and the month on one line. */
const formatDayAndMonth = (value: string, year?: 'numeric'): string =>
  formatDateParts(value, { day: 'numeric', month: 'short', ...(year && { year }) }).replace(' ', '\u00a0')

export const formatDate = (value: string): string => formatDayAndMonth(value, 'numeric')

/** Leaves out the current year. */
export const formatShortDate = (value: string): string =>
  parseISO(value).getFullYear() === new Date().getFullYear() ? formatDayAndMonth(value) : formatDate(value)

export const formatMonthName = (value: string): string => formatDateParts(value, { month: 'long' })

export const formatMonthAndYear = (value: string): string =>
  formatDateParts(value, { month: 'long', year: 'numeric' })

export const formatTime = (instant: string): string =>
  formatDateParts(instant, { hour: '2-digit', minute: '2-digit' })

export const formatDateTime = (instant: string): string =>
  `${formatShortDate(instant)} ${formatTime(instant)}`

/** Leaves out today's date. */
export const formatRecentTime = (instant: string): string =>
  isToday(instant) ? formatTime(instant) : formatDateTime(instant)
