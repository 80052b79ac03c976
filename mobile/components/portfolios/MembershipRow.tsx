import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { PORTFOLIO_TILES } from '@/components/portfolios/portfolioTiles'
import { t } from '@/lang/i18n'
import type { Membership } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

interface MembershipRowProps {
  membership: Membership
  isActive?: boolean
  onPress: () => void
}

const MembershipRow = ({ membership, isActive, onPress }: MembershipRowProps) => (
  <ListRow
    title={membership.portfolio_name}
    subtitle={joinDetails(
      t(`portfolios.roles.${membership.role}`),
      t(`portfolios.types.${membership.portfolio_type}`),
      membership.base_currency,
    )}
    leading={<Tile {...PORTFOLIO_TILES[membership.portfolio_type]} />}
    isSelected={isActive || undefined}
    onPress={onPress}
  />
)

export default MembershipRow
