import StateView, { type StateViewProps } from '@/components/common/StateView'
import { t } from '@/lang/i18n'

const StatementGuide = ({ actions }: Pick<StateViewProps, 'actions'>) => (
  <StateView
    icon="bank-transfer-in"
    title={t('banking.guideTitle')}
    message={t('banking.guide')}
    actions={actions}
  />
)

export default StatementGuide
