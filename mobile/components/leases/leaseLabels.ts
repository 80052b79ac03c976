import type { BadgeProps } from '@/components/common/Badge'
import { t } from '@/lang/i18n'
import type { Lease } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'
import { formatShortDate } from '@/utils/dates'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const STATE_TONES = {
  draft: 'neutral',
  upcoming: 'info',
  active: 'success',
  expiring: 'warning',
  movingOut: 'warning',
  expired: 'danger',
  ended: 'neutral',
  cancelled: 'neutral',
} satisfies Record<string, Tone>

const getLeaseState = (lease: Lease): keyof typeof STATE_TONES => {
  if (lease.status !== 'active') {
    return lease.is_cancelled ? 'cancelled' : lease.status
  }
  if (!lease.is_current) {
    return 'upcoming'
  }
  if (lease.is_terminated) {
    return 'movingOut'
  }
  return lease.is_expiring ? 'expiring' : 'active'
}

export const getLeaseBadge = (lease: Lease): BadgeProps => {
  const state = getLeaseState(lease)
  return { label: t(`leases.statuses.${state}`), tone: STATE_TONES[state] }
}

/** Names the date that matters now: the start, or else the end. */
export const describeLeaseDate = ({
  status,
  is_current,
  is_cancelled,
  start_date,
  end_date,
}: Lease): string | undefined => {
  if (is_cancelled) {
    return undefined
  }
  if (status === 'draft' || (status === 'active' && !is_current)) {
    return t('leases.startsOn', { date: formatShortDate(start_date) })
  }
  return end_date
    ? t(is_current ? 'leases.endsOn' : 'leases.endedOn', { date: formatShortDate(end_date) })
    : t('charges.noEnd')
}

export const describeLeaseParties = (lease: Lease): string =>
  joinDetails(lease.tenant_name, getUnitName(lease))
