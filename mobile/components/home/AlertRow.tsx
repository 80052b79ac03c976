import ListRow from '@/components/common/ListRow'
import AlertTile from '@/components/home/AlertTile'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { Alert } from '@/services/generated/api.schemas'
import { formatShortMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface AlertRowProps {
  alert: Alert
}

const AlertRow = ({ alert }: AlertRowProps) => {
  const openRecord = useOpenRecord()
  return (
    <ListRow
      title={alert.title}
      subtitle={joinDetails(alert.detail, alert.amount && formatShortMoney(alert.amount, alert.currency))}
      leading={<AlertTile type={alert.type} severity={alert.severity} />}
      onPress={openRecord(alert.record_type, alert.record_id)}
    />
  )
}

export default AlertRow
