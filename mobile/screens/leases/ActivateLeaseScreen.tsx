const ActivateLeaseScreen = ({ route }: RouteProps<'ActivateLease'>) => (
  <QueryScreen title={t('leases.activate.title')} query={useLease(route.params.id)}>{(lease) => <ActivationForm lease={lease} />}</QueryScreen>
)

export default ActivateLeaseScreen
