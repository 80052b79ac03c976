import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { useAdapters } from '@/context/AdaptersContext'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { WorkOrderDetail } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'
import { showErrorToast } from '@/utils/toast'
import { getUnitName } from '@/utils/unitNames'

interface WorkOrderFactsProps {
  order: WorkOrderDetail
}

/** Where the repair is, whom to call and how to get in. */
const WorkOrderFacts = ({ order }: WorkOrderFactsProps) => {
  const { links } = useAdapters()
  const openRecord = useOpenRecord()
  const canViewProperties = usePermission('view_properties')
  const isResident = usePermission('request_maintenance')
  const isVendor = usePermission('perform_jobs')
  if (order.address_text === null) {
    return <Notice icon="map-marker-outline" message={t('maintenance.addressHidden')} />
  }

  const openLocation = order.unit ? openRecord('unit', order.unit) : openRecord('property', order.property)
  const renderCallButton = (name: string, phone: string | null) =>
    !!phone && (
      <IconButton
        icon="phone-outline"
        color="primary"
        label={t('maintenance.call', { name })}
        onPress={() => links.openUrl(`tel:${phone}`).catch(showErrorToast)}
      />
    )
  return (
    <>
      <SectionHeader title={t('maintenance.details')} />
      <RowCard>
        <ListRow
          title={getUnitName(order)}
          subtitle={joinDetails(!order.unit && t('maintenance.commonArea'), order.address_text)}
          leading={<Tile icon="map-marker-outline" />}
          onPress={canViewProperties ? openLocation : undefined}
        />
        {order.resident_name && !isResident && (
          <ListRow
            title={order.resident_name}
            subtitle={t('maintenance.resident')}
            leading={<Tile icon="account-outline" />}
            trailing={renderCallButton(order.resident_name, order.resident_phone)}
          />
        )}
        {order.vendor_name && !isVendor && (
          <ListRow
            title={order.vendor_name}
            subtitle={t('portfolios.roles.vendor')}
            leading={<Tile icon="account-hard-hat-outline" />}
            trailing={renderCallButton(order.vendor_name, order.vendor_phone)}
          />
        )}
      </RowCard>
      {!!order.access_notes && (
        <>
          <SectionHeader title={t('maintenance.accessNotes')} />
          <Card>
            <AppText selectable>{order.access_notes}</AppText>
          </Card>
        </>
      )}
    </>
  )
}

export default WorkOrderFacts
