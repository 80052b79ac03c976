const DocumentListScreen = ({ route: { params } }: RouteProps<'Documents'>) => (
  <Screen title={t('documents.title')}>
    <DocumentList unitId={params?.unitId} propertyId={params?.propertyId} />
  </Screen>
)

export default DocumentListScreen
