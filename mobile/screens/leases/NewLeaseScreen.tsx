const UnitLeaseBuilder = ({ unitId }: { unitId: string }) => (
  <QueryScreen title={t('leases.add')} query={useUnit(unitId)}>{(unit) => <LeaseBuilder unit={unit} />}</QueryScreen>
)

const NewLeaseScreen = ({ route: { params } }: RouteProps<'NewLease'>) =>
  params?.unitId ? <UnitLeaseBuilder unitId={params.unitId} /> : <LeaseBuilder />

export default NewLeaseScreen
