import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import StateView from '@/components/common/StateView'
import ImportProgress from '@/components/imports/ImportProgress'
import RecordCounts from '@/components/imports/RecordCounts'
import { useUnitImport } from '@/hooks/api/imports'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const UnitImportScreen = ({ navigation, route }: RouteProps<'UnitImport'>) => (
  <QueryScreen title={t('imports.units.title')} query={useUnitImport(route.params.id)}>
    {(job) => (
      <Screen
        title={t('imports.units.title')}
        subtitle={job.file_name}
        footer={job.status === 'completed' && <Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        {job.status === 'running' && <ImportProgress job={job} />}
        {job.status === 'failed' && (
          <ScrollBody>
            <StateView
              icon="alert-circle-outline"
              tone="danger"
              title={t('imports.units.failed')}
              message={job.error_message}
              actions={[{ label: t('common.retry'), onPress: () => navigation.replace('NewUnitImport') }]}
            />
          </ScrollBody>
        )}
        {job.status === 'completed' && (
          <ScrollBody>
            <Notice
              tone="success"
              message={
                job.total_count > 0
                  ? t('imports.units.completed', { count: job.total_count })
                  : t('imports.nothingNew')
              }
            />
            <RecordCounts counts={job.new_records} />
            <Notice icon="email-off-outline" message={t('imports.units.nobodyInvited')} />
          </ScrollBody>
        )}
      </Screen>
    )}
  </QueryScreen>
)

export default UnitImportScreen
