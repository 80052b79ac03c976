import QueryScreen from '@/components/common/QueryScreen'
import TemplateForm from '@/components/messages/TemplateForm'
import { useTemplate } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const EditTemplateScreen = ({ route }: RouteProps<'EditTemplate'>) => (
  <QueryScreen title={t('messages.templates.edit')} query={useTemplate(route.params.id)}>
    {/* The key replaces a form that was initialised from an outdated cache entry. */}
    {(template) => <TemplateForm key={JSON.stringify(template)} template={template} />}
  </QueryScreen>
)

export default EditTemplateScreen
