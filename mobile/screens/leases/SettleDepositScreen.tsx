const SettleDepositScreen = ({ route }: RouteProps<'SettleDeposit'>) => (
  <QueryScreen title={t('leases.settlement.title')} query={useLease(route.params.id)}>{(lease) => <SettlementForm lease={lease} />}</QueryScreen>
)

export default SettleDepositScreen
