import type { IconName } from '@/components/common/Icon'
import type { PortfolioType } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'

export const PORTFOLIO_TILES: Record<PortfolioType, { icon: IconName; tone: Tone }> = {
  rental: { icon: 'office-building-outline', tone: 'info' },
  association: { icon: 'account-group-outline', tone: 'success' },
  developer: { icon: 'crane', tone: 'warning' },
}
