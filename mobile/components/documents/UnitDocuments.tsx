const UnitDocuments = ({ unit }: { unit: Unit }) => <RecentDocuments unitId={unit.id} count={3} />

export default UnitDocuments
