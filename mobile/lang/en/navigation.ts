export const navigation = {
  home: 'Home',
  properties: 'Properties',
  billing: 'Billing',
  maintenance: 'Maintenance',
  more: 'More',
  dues: 'Dues',
  requests: 'Requests',
  messages: 'Messages',
  jobs: 'Jobs',
  sections: { money: 'Money', buildings: 'Buildings and people', portfolio: 'Portfolio' },
}
