export const home = {
  propertyCount: { one: '%{count} property', other: '%{count} properties' },
  collectedIn: 'Collected in %{month}',
  shareOfTotal: '%{percent} of %{total}',
  paid: 'Paid',
  due: 'Due',
  forecast: 'Forecast',
  arrears: '%{amount} is still owed from earlier months.',
  view: 'View',
  ratePending: {
    one: '%{count} amount in another currency is left out until it has a rate.',
    other: '%{count} amounts in other currencies are left out until they have a rate.',
  },
  needsAttention: 'Needs attention',
  seeAllCount: 'See all %{count}',
  allClearTitle: 'All clear',
  allClear: 'Nothing needs your attention right now.',
  oldestDays: { one: 'oldest %{count} day', other: 'oldest %{count} days' },
}
