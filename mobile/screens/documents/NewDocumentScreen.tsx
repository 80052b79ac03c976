const NewDocumentScreen = ({ route: { params } }: RouteProps<'NewDocument'>) => <ScopedDocumentForm unitId={params?.unitId} propertyId={params?.propertyId} />

export default NewDocumentScreen
