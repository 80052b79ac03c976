import { type ReactNode, useState } from 'react'

import type { IconName } from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import ScrollBody from '@/components/common/ScrollBody'
import Tile from '@/components/common/Tile'
import { getChannelLabel } from '@/components/messages/messageLabels'
import ReminderRuleSheet from '@/components/messages/ReminderRuleSheet'
import { useMembership } from '@/context/MembershipContext'
import { useReminderRules } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { ReminderKind, ReminderRule } from '@/services/generated/api.schemas'
import { joinDetails, joinList } from '@/utils/text'

const RULE_ICONS: Record<ReminderKind, IconName> = {
  before_due: 'calendar-clock-outline',
  on_due: 'calendar-today-outline',
  after_due: 'calendar-alert-outline',
  second_notice: 'bell-alert-outline',
}

interface ReminderRuleListProps {
  header: ReactNode
}

const describeRule = ({ kind, day_count, channels }: ReminderRule) =>
  joinDetails(
    day_count > 0 &&
      t(kind === 'before_due' ? 'messages.reminders.before' : 'messages.reminders.after', {
        count: day_count,
      }),
    joinList(channels.map(getChannelLabel)),
  )

const ReminderRuleList = ({ header }: ReminderRuleListProps) => {
  const { is_property_limited } = useMembership()
  const [editedRule, setEditedRule] = useState<ReminderRule | null>(null)
  return (
    <ScrollBody>
      {header}
      <QueryView query={useReminderRules()}>
        {(rules) => (
          <RowCard>
            {rules.map((rule) => (
              <ListRow
                key={rule.kind}
                title={rule.name}
                subtitle={describeRule(rule)}
                leading={<Tile icon={RULE_ICONS[rule.kind]} tone={rule.is_enabled ? 'info' : 'neutral'} />}
                badge={
                  rule.is_enabled
                    ? { label: t('messages.reminders.on'), tone: 'success' }
                    : { label: t('notifications.off'), tone: 'neutral' }
                }
                onPress={is_property_limited ? undefined : () => setEditedRule(rule)}
              />
            ))}
          </RowCard>
        )}
      </QueryView>
      <Notice message={t('messages.reminders.intro')} />
      {editedRule && <ReminderRuleSheet rule={editedRule} onClose={() => setEditedRule(null)} />}
    </ScrollBody>
  )
}

export default ReminderRuleList
