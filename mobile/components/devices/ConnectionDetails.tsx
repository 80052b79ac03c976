import Icon from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import { useCopyText } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { Device } from '@/services/generated/api.schemas'

interface ConnectionDetailsProps {
  device: Device
  /** A key that has just been created. It is null when its response was lost and replayed. */
  deviceKey?: string | null
}

const ConnectionDetails = ({ device, deviceKey }: ConnectionDetailsProps) => {
  const copyText = useCopyText()
  const renderValue = (label: string, value: string) => (
    <ListRow
      title={label}
      subtitle={value}
      trailing={<Icon name="content-copy" size={18} color="primary" />}
      onPress={() => copyText(value)}
    />
  )

  if (device.protocol !== 'http') {
    return <RowCard>{renderValue(t('devices.connection.topic'), device.mqtt_topic)}</RowCard>
  }
  return (
    <>
      <RowCard>
        {renderValue(t('devices.connection.address'), device.report_url)}
        {!!deviceKey && renderValue(t('devices.connection.key'), deviceKey)}
      </RowCard>
      {deviceKey !== undefined && (
        <Notice
          tone="warning"
          icon="key-outline"
          message={t(deviceKey ? 'devices.connection.keyShownOnce' : 'devices.connection.keyLost')}
        />
      )}
    </>
  )
}

export default ConnectionDetails
