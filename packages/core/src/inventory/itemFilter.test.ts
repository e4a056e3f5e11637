import { DAY_MS } from '../model/expiryStatus'
import { filterByName, groupItemsByStatus } from './itemFilter'

const ITEMS = [
  { name: 'Zeta', enabled: true, expires: null },
  { name: 'later', enabled: true, expires: 20 * DAY_MS },
  { name: 'alpha', enabled: false, expires: 90 * DAY_MS },
  { name: 'sooner', enabled: true, expires: 2 * DAY_MS },
]

const getNames = (items) => items.map(({ name }) => name)

test.each([
  ['all', ['sooner', 'later', 'alpha', 'Zeta']],
  ['expiring', ['sooner', 'later']],
  ['disabled', ['alpha']],
])('the filter %s lists %j', (filter, names) => {
  expect(getNames(groupItemsByStatus(ITEMS, 0, [30, 7])[filter])).toEqual(names)
})

test('a name filter ignores case and surrounding spaces', () => {
  expect(getNames(filterByName(ITEMS, ' zET '))).toEqual(['Zeta'])
})
