const LeasesScreen = ({ navigation }: RouteProps<'Leases'>) => {
  const { portfolio_name } = useMembership()
  const canManage = usePermission('manage_leases')
  const [property, setProperty] = useState<Property | null>(null)
  const [segment, setSegment] = useState<'leases' | 'documents'>('leases')
  const List = segment === 'leases' ? LeaseList : DocumentList
  return (
    <Screen
      title={t('leases.menuTitle')}
      subtitle={property?.name ?? portfolio_name}
      actions={
        <>
          {canManage && <AppBarButton icon="text-box-multiple-outline" label={t('leases.clauses.library')} onPress={() => navigation.navigate('ClauseLibrary')} />}
          <PropertyFilterButton value={property} onChange={setProperty} />
        </>
      }
    >
      <List
        propertyId={property?.id}
        header={<SegmentedControl options={buildOptions(['leases', 'documents'], (value) => t(`${value}.title`))} value={segment} onChange={setSegment} />}
      />
    </Screen>
  )
}

export default LeasesScreen
