import ConfirmDialog from '@/components/common/ConfirmDialog'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import SettingRow from '@/components/settings/SettingRow'
import { useMembership, usePortfolioWidePermission } from '@/context/MembershipContext'
import { useLeavePortfolio } from '@/hooks/api/members'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const PortfolioRows = () => {
  const navigation = useAppNavigation()
  const membership = useMembership()
  const canManagePortfolio = usePortfolioWidePermission('manage_portfolio')
  const leavePortfolio = useLeavePortfolio()

  return (
    <>
      <SectionHeader title={membership.portfolio_name} />
      <RowCard>
        {canManagePortfolio && (
          <ListRow
            title={t('settings.portfolio.title')}
            leading={<Tile icon="office-building-cog-outline" />}
            onPress={() => navigation.navigate('PortfolioSettings', { id: membership.portfolio })}
          />
        )}
        {membership.role === 'owner' && (
          <ListRow
            title={t('settings.export.title')}
            leading={<Tile icon="archive-arrow-down-outline" />}
            onPress={() => navigation.navigate('PortfolioExport')}
          />
        )}
        <SettingRow icon="exit-run" tone="neutral" title={t('settings.portfolio.leave')}>
          {(onClose) => (
            <ConfirmDialog
              isDestructive
              title={t('settings.portfolio.leave')}
              message={t('settings.portfolio.leaveMessage', { name: membership.portfolio_name })}
              confirmLabel={t('settings.portfolio.confirmLeave')}
              onConfirm={() => leavePortfolio.mutateAsync(membership.id)}
              onClose={onClose}
            />
          )}
        </SettingRow>
      </RowCard>
    </>
  )
}

export default PortfolioRows
