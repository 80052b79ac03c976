const DraftLeaseBuilder = ({ lease }: { lease: LeaseDetail }) => (
  <QueryScreen title={t('leases.edit')} query={useUnit(lease.unit)}>{(unit) => <LeaseBuilder unit={unit} lease={lease} />}</QueryScreen>
)

const EditLeaseScreen = ({ route }: RouteProps<'EditLease'>) => (
  <QueryScreen title={t('leases.edit')} query={useLease(route.params.id)}>{(lease) => <DraftLeaseBuilder lease={lease} />}</QueryScreen>
)

export default EditLeaseScreen
