import { formatDateParts } from '@/utils/dates'

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

/** 1 January 2024 was a Monday, so each day of that week has its ISO weekday as its date. */
export const formatWeekday = (isoWeekday: number, weekday: 'narrow' | 'long'): string =>
  formatDateParts(`2024-01-0${isoWeekday}`, { weekday })
