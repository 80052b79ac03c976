import StateView from '@/components/common/StateView'
import { t } from '@/lang/i18n'

const StatementGuide = () => (
  <StateView icon="bank-transfer-in" title={t('banking.guideTitle')} message={t('banking.guide')} />
)

export default StatementGuide
