export const reports = {
  thousands: '%{value}k',
  millions: '%{value}M',
  startDate: 'From',
  endDate: 'To',
  presets: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    last6Months: 'Last 6 months',
    last12Months: 'Last 12 months',
    thisYear: 'This year',
    lastYear: 'Last year',
  },
  statement: 'Statement',
  formats: { pdf: 'PDF', csv: 'Spreadsheet (CSV)' },
  export: 'Save or share',
}
