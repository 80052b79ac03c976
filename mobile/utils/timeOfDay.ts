// A time of day is an HH:mm string.
import { parseISO } from 'date-fns/parseISO'

import { formatTime } from '@/utils/dates'

/** No time zone changes its clocks on this date, so every time exists on it. */
const REFERENCE_DATE = '2024-01-01'

export const parseTimeOfDay = (time: string): Date => parseISO(`${REFERENCE_DATE}T${time}`)

export const formatTimeOfDay = (time: string): string => formatTime(`${REFERENCE_DATE}T${time}`)
