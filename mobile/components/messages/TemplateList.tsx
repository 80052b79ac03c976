import type { ReactNode } from 'react'

import ListRow from '@/components/common/ListRow'
import PagedList, { type FloatingActionProps } from '@/components/common/PagedList'
import Tile from '@/components/common/Tile'
import { buildExcerpt, CHANNEL_ICONS, getChannelLabel } from '@/components/messages/messageLabels'
import { labelVariables } from '@/components/messages/templateVariables'
import { useTemplates } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { MessageTemplate } from '@/services/generated/api.schemas'

interface TemplateListProps extends FloatingActionProps {
  header?: ReactNode
  onSelect?: (template: MessageTemplate) => void
}

const TemplateList = ({ header, onSelect, floatingAction }: TemplateListProps) => (
  <PagedList
    query={useTemplates()}
    header={header}
    getSection={({ name }) => ({ title: name })}
    floatingAction={floatingAction}
    emptyState={{
      icon: 'text-box-outline',
      title: t('messages.templates.title'),
      message: t('messages.templates.empty'),
    }}
    renderRow={(template) => (
      <ListRow
        title={getChannelLabel(template.channel)}
        subtitle={labelVariables(template.subject || buildExcerpt(template.body))}
        leading={<Tile icon={CHANNEL_ICONS[template.channel]} tone="info" />}
        badge={template.is_edited ? { label: t('messages.templates.edited'), tone: 'neutral' } : undefined}
        onPress={onSelect && (() => onSelect(template))}
      />
    )}
  />
)

export default TemplateList
