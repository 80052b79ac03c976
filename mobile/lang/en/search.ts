export const search = {
  placeholder: 'Name, unit, number or title',
  startTitle: 'Find anything',
  start: 'Search units, people, invoices, work orders and documents.',
  refine: 'There are more results. Add a word to narrow them down.',
  types: {
    property: 'Properties',
    unit: 'Units',
    member: 'People',
    invoice: 'Invoices',
    work_order: 'Work orders',
    document: 'Documents',
  },
}
