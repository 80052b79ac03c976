import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import { getCommandBadge } from '@/components/devices/deviceStatus'
import { useRecentCommands } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import type { DeviceCommand } from '@/services/generated/api.schemas'
import { formatRecentTime } from '@/utils/dates'
import { formatPercent } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

interface RecentCommandsProps {
  deviceId: string
}

const describeCommand = ({ on, level }: DeviceCommand): string =>
  on && level !== null
    ? t('devices.control.setLevel', { level: formatPercent(level) })
    : t(on ? 'devices.control.turnOn' : 'devices.control.turnOff')

const RecentCommands = ({ deviceId }: RecentCommandsProps) => {
  const commands = useRecentCommands(deviceId).data?.results ?? []
  return (
    commands.length > 0 && (
      <>
        <SectionHeader title={t('devices.commands.title')} />
        <RowCard>
          {commands.map((command) => (
            <ListRow
              key={command.id}
              title={describeCommand(command)}
              subtitle={joinDetails(
                command.source === 'manual'
                  ? command.member_name
                  : t(`devices.commands.sources.${command.source}`),
                formatRecentTime(command.created_at),
              )}
              badge={getCommandBadge(command.status)}
            />
          ))}
        </RowCard>
      </>
    )
  )
}

export default RecentCommands
