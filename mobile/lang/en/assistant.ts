export const assistant = {
  title: 'Assistant',
  description: 'Ask about rent, tenants and repairs',
  subtitle: 'Answers from %{name} only',
  placeholder: 'Ask about your portfolio',
  send: 'Send question',
  answering: 'Checking your records…',
  emptyTitle: 'What would you like to know?',
  empty:
    'Ask in your own words. Every figure comes from your records, and you can open them from the answer.',
  showEarlier: 'Show earlier messages',
  records: {
    title: 'Full list',
    emptyTitle: 'Nothing matches now',
    empty: 'The records have changed since you asked. Ask again for the latest answer.',
  },
  clear: {
    action: 'Clear conversation',
    message: 'This deletes your questions and their answers. Your records stay as they are.',
  },
  actions: {
    compose_reminder: 'Review reminders',
    open_collections: 'Open collections',
    open_profit_and_loss: 'Open profit and loss',
    share_report: 'Share report as PDF',
    edit_market_rent: 'Enter market rent',
    edit_property: 'Edit property',
  },
  marketRent: {
    title: 'Market rent',
    message:
      'What do similar units near %{name} let for? Leave it empty to compare only with your own units.',
    amount: 'Monthly rent per m²',
    saved: 'Saved. Ask again to compare with it.',
  },
}
