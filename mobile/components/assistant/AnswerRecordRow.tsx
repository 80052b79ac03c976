import ListRow from '@/components/common/ListRow'
import { getRecordIcon } from '@/components/common/recordIcons'
import Tile from '@/components/common/Tile'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { AssistantRecord } from '@/services/generated/api.schemas'

const AnswerRecordRow = ({ record }: { record: AssistantRecord }) => {
  const navigation = useAppNavigation()
  const openRecord = useOpenRecord()
  const { type, id, title, subtitle, value, unit_label, alert_type } = record
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      value={value}
      leading={unit_label ? <Tile label={unit_label} /> : <Tile icon={getRecordIcon(type)} />}
      onPress={alert_type ? () => navigation.navigate('Alerts', { type: alert_type }) : openRecord(type, id)}
    />
  )
}

export default AnswerRecordRow
