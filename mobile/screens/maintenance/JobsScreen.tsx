import { VENDOR_FILTERS } from '@/components/maintenance/workOrderFilters'
import WorkOrderList from '@/components/maintenance/WorkOrderList'
import SelfServiceScreen from '@/components/members/SelfServiceScreen'
import { t } from '@/lang/i18n'

const JobsScreen = () => (
  <SelfServiceScreen>
    <WorkOrderList
      filters={VENDOR_FILTERS}
      emptyState={{ title: t('maintenance.noJobsTitle'), message: t('maintenance.noJobs') }}
    />
  </SelfServiceScreen>
)

export default JobsScreen
