import { addMonths } from 'date-fns/addMonths'
import { endOfMonth } from 'date-fns/endOfMonth'
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth'
import { parseISO } from 'date-fns/parseISO'
import { startOfMonth } from 'date-fns/startOfMonth'

import { formatDate, formatDateParts, formatMonthAndYear, getToday, toIsoDate } from '@/utils/dates'

/** Both dates are included. */
export interface DateRange {
  start_date: string
  end_date: string
}

export const RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'last6Months',
  'last12Months',
  'thisYear',
  'lastYear',
] as const

type RangePreset = (typeof RANGE_PRESETS)[number]

/** Returns whole months, counted from the month that contains `day`. */
export const getMonthRange = (day: string, firstOffset = 0, lastOffset = firstOffset): DateRange => ({
  start_date: toIsoDate(startOfMonth(addMonths(parseISO(day), firstOffset))),
  end_date: toIsoDate(endOfMonth(addMonths(parseISO(day), lastOffset))),
})

export const getPresetRange = (preset: RangePreset, timeZone: string): DateRange => {
  const today = getToday(timeZone)
  const januaryOffset = -parseISO(today).getMonth()
  const offsets: Record<RangePreset, [number, number]> = {
    thisMonth: [0, 0],
    lastMonth: [-1, -1],
    last6Months: [-5, 0],
    last12Months: [-11, 0],
    thisYear: [januaryOffset, 0],
    lastYear: [januaryOffset - 12, januaryOffset - 1],
  }
  return getMonthRange(today, ...offsets[preset])
}

/** Names whole months without their days, as in "Jul – Dec 2026". */
export const formatDateRange = ({ start_date, end_date }: DateRange): string => {
  const [start, end] = [parseISO(start_date), parseISO(end_date)]
  if (start.getDate() !== 1 || !isLastDayOfMonth(end)) {
    return `${formatDate(start_date)} – ${formatDate(end_date)}`
  }
  const isOneYear = start.getFullYear() === end.getFullYear()
  if (isOneYear && start.getMonth() === end.getMonth()) {
    return formatMonthAndYear(start_date)
  }
  const startText = formatDateParts(start_date, { month: 'short', ...(!isOneYear && { year: 'numeric' }) })
  return `${startText} – ${formatDateParts(end_date, { month: 'short', year: 'numeric' })}`
}
