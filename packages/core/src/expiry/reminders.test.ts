import { createItem, createState } from '../../tests/inventoryBuilders'
import { countExpiriesByDay, planReminders } from '.'

const getLocalTime = (day, hour) => new Date(2027, 0, day, hour).getTime()
const NOW = getLocalTime(1, 12)
const createExpiring = (day, hour, fields) => createItem('name', { expires: getLocalTime(day, hour), ...fields })
const countDays = (items) => countExpiriesByDay(createState(items), NOW)
const planTimes = (items, thresholds) => planReminders({ a: countDays(items) }, NOW, thresholds).map(({ time }) => time)

test('a reminder comes at the first 09:00 after each threshold that is still ahead', () => {
  expect(planTimes([createExpiring(20, 17)], [30, 7, 1])).toEqual([getLocalTime(14, 9), getLocalTime(20, 9)])
})

test('an item that expires at 09:00 gets its last reminder a day earlier', () => {
  expect(planTimes([createExpiring(20, 9)], [1])).toEqual([getLocalTime(19, 9)])
})

test('the crossings of one day share a reminder', () => {
  const days = countDays([createExpiring(20, 10), createExpiring(21, 2), createExpiring(14, 12)])

  expect(planReminders({ a: days }, NOW, [7, 1])).toContainEqual({
    accountId: 'a',
    time: getLocalTime(14, 9),
    crossings: [
      { thresholdDays: 1, itemCount: 1 },
      { thresholdDays: 7, itemCount: 2 },
    ],
  })
})

test('disabled, expired and undated items get no reminder', () => {
  const items = [createExpiring(20, 12, { enabled: false }), createExpiring(1, 11), createItem('undated')]

  expect(planTimes(items, [7, 1])).toEqual([])
})

test('all accounts share 60 reminders, earliest first', () => {
  const days = countDays(Array.from({ length: 300 }, (_, index) => createExpiring(2 + index, 12)))

  const reminders = planReminders({ a: days, b: days, c: days }, NOW, [30, 7, 1])

  expect(reminders).toHaveLength(60)
  expect(reminders.at(-1)).toMatchObject({ accountId: 'c', time: getLocalTime(21, 9) })
})
