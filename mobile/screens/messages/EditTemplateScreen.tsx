import QueryScreen from '@/components/common/QueryScreen'
import TemplateForm from '@/components/messages/TemplateForm'
import { useTemplate } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const EditTemplateScreen = ({ route }: RouteProps<'EditTemplate'>) => (
  <QueryScreen title={t('messages.templates.edit')} query={useTemplate(route.params.id)}>
    {(template) => <TemplateForm template={template} />}
  </QueryScreen>
)

export default EditTemplateScreen
