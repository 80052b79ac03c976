const EditDocumentScreen = ({ route }: RouteProps<'EditDocument'>) => (
  <QueryScreen title={t('documents.edit')} query={useDocument(route.params.id)}>
    {(document) => <ScopedDocumentForm document={document} unitId={document.unit ?? undefined} propertyId={document.property ?? undefined} />}
  </QueryScreen>
)

export default EditDocumentScreen
