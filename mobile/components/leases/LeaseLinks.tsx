interface LeaseLinksProps {
  title: string
  filter?: ListLeasesParams
}

/** The rows that lead from another screen to the leases that match `filter`. */
const LeaseLinks = ({ title, filter = {} }: LeaseLinksProps) => {
  const navigation = useAppNavigation()
  return (
    <RowCard>
      {useLeases(filter).data?.map((lease) => (
        <ListRow
          key={lease.id}
          title={title}
          subtitle={joinDetails(getUnitName(lease), describeLeaseDate(lease) ?? getLeaseBadge(lease).label)}
          leading={<Tile icon="file-sign" />}
          onPress={() => navigation.push('LeaseDetail', { id: lease.id })}
        />
      ))}
    </RowCard>
  )
}

export default LeaseLinks
