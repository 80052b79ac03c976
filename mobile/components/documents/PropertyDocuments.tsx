const PropertyDocuments = ({ property }: { property: Property }) => <RecentDocuments propertyId={property.id} count={10} />

export default PropertyDocuments
