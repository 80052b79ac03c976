import ActionMenu, { type MenuAction } from '@/components/common/ActionMenu'
import AppBarButton from '@/components/common/AppBarButton'
import DetailRow from '@/components/common/DetailRow'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import DocumentListRow from '@/components/documents/DocumentListRow'
import { describeLeaseParties } from '@/components/leases/leaseLabels'
import LeaseSummary from '@/components/leases/LeaseSummary'
import LeaseTerms from '@/components/leases/LeaseTerms'
import SettlementFigures from '@/components/leases/SettlementFigures'
import { useLeaseActions } from '@/components/leases/useLeaseActions'
import { usePermission } from '@/context/MembershipContext'
import { useDocuments } from '@/hooks/api/documents'
import { useLease, useShareAgreement } from '@/hooks/api/leases'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { LeaseDetail } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const LeaseView = ({ lease }: { lease: LeaseDetail }) => {
  const openRecord = useOpenRecord()
  const canViewUnit = usePermission('view_properties')
  const { actions, dialog } = useLeaseActions(lease)
  const { shareAgreement, isSharing } = useShareAgreement(lease.id)
  const documents = useDocuments({ record: lease.id }).data ?? []
  const shareAction: MenuAction = {
    label: t('leases.sharePdf'),
    icon: 'file-pdf-box',
    onPress: shareAgreement,
  }
  const { billing_account, settlement, rent_history } = lease

  return (
    <Screen
      title={lease.tenant_name}
      subtitle={joinDetails(t('leases.lease'), getUnitName(lease))}
      actions={
        actions.length > 1 && (
          <>
            <AppBarButton {...shareAction} />
            <ActionMenu title={describeLeaseParties(lease)} actions={actions} />
          </>
        )
      }
    >
      <ScrollBody>
        <LeaseSummary
          lease={lease}
          actions={[...actions, { ...shareAction, isLoading: isSharing }].slice(0, 2)}
        />
        {lease.status === 'draft' && <Notice message={t('leases.draftNotice')} action={shareAction} />}
        {lease.status === 'expired' && lease.actions.includes('renew') && (
          <Notice tone="warning" message={t('leases.expiredNotice')} />
        )}
        {settlement && (
          <>
            <SectionHeader title={t('leases.settlement.statement')} />
            <SettlementFigures settlement={settlement} />
          </>
        )}
        <RowCard>
          {documents.map((document) => (
            <DocumentListRow key={document.id} isInUnit document={document} />
          ))}
          {billing_account !== null && lease.balance_due !== null && (
            <ListRow
              title={t('dues.history')}
              leading={<Tile icon="format-list-bulleted" />}
              onPress={openRecord('billing_account', billing_account)}
            />
          )}
          {canViewUnit && (
            <ListRow
              title={getUnitName(lease)}
              leading={<Tile icon="door" />}
              onPress={openRecord('unit', lease.unit)}
            />
          )}
        </RowCard>
        {rent_history.length > 1 && (
          <>
            <SectionHeader title={t('leases.rentHistory')} />
            <RowCard>
              {rent_history.map(({ effective_date, amount }, index) => (
                <DetailRow
                  key={index}
                  label={t('leases.rentFrom', { date: formatDate(effective_date) })}
                  value={formatMoney(amount, lease.currency)}
                />
              ))}
            </RowCard>
          </>
        )}
        <LeaseTerms terms={lease} />
      </ScrollBody>
      {dialog}
    </Screen>
  )
}

const LeaseDetailScreen = ({ route }: RouteProps<'LeaseDetail'>) => (
  <QueryScreen title={t('leases.lease')} query={useLease(route.params.id)}>
    {(lease) => <LeaseView lease={lease} />}
  </QueryScreen>
)

export default LeaseDetailScreen
