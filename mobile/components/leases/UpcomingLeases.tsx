const UpcomingLeases = ({ propertyId }: { propertyId: string }) => {
  const leases = useLeases({ property: propertyId, status: 'upcoming' }).data ?? []
  return (
    <>
      {leases.length > 0 && <SectionHeader title={t('leases.moveIns')} />}
      <RowCard>{leases.map((lease) => <LeaseRow key={lease.id} lease={lease} />)}</RowCard>
    </>
  )
}

export default UpcomingLeases
