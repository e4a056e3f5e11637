import dayjs from 'dayjs'
import { fromDurationInput, toDurationInput } from './duration'
import { findPolicyProblems, getRotationTimeline } from './rotationPolicy'

const EMPTY_POLICY = { rotateAfterCreate: null, rotateBeforeExpiry: null, expiryTime: null, notifyBefore: null }

describe('durations', () => {
  test.each([
    ['P90D', '90', 'day'],
    ['P18M', '18', 'month'],
    ['P2Y', '2', 'year'],
    ['P1Y6M', '18', 'month'],
    ['P1Y10D', '375', 'day'],
    ['P2W', '14', 'day'],
    ['PT720H', '30', 'day'],
  ])('%s is edited as %s of the unit %s', (duration, amount, unit) => {
    expect(toDurationInput(duration)).toEqual({ amount, unit })
  })

  test.each(['P3M', 'P1Y', 'P1Y6M', 'P1Y10D', 'PT720H'])('an unedited %s is saved unchanged', (duration) => {
    expect(fromDurationInput(toDurationInput(duration), duration)).toBe(duration)
  })

  test('an edited duration is saved in its unit', () => {
    expect(fromDurationInput({ amount: '06', unit: 'month' }, 'P1Y10D')).toBe('P6M')
  })
})

describe('validation', () => {
  test.each([
    [{ expiryTime: 'P28D', rotateAfterCreate: 'P7D' }],
    [{ expiryTime: 'P1M', rotateBeforeExpiry: 'P23D' }],
    [{ rotateAfterCreate: 'P2Y', notifyBefore: 'P30D' }],
  ])('%j is valid', (changes) => {
    expect(findPolicyProblems({ ...EMPTY_POLICY, ...changes })).toEqual({ expiry: null, rotation: null, notice: null })
  })

  test.each([
    [{ expiryTime: 'P27D' }, { expiry: { type: 'tooShort', limitDays: 28 } }],
    [{ expiryTime: 'P101Y' }, { expiry: { type: 'tooLong' } }],
    [{ rotateAfterCreate: 'P6D' }, { rotation: { type: 'tooShort', limitDays: 7 } }],
    [{ rotateAfterCreate: 'P84D', expiryTime: 'P90D' }, { rotation: { type: 'exceedsLifetime', limitDays: 83 } }],
    [{ rotateBeforeExpiry: 'P30D' }, { rotation: { type: 'expiryRequired' } }],
    [{ notifyBefore: 'P90D', expiryTime: 'P90D' }, { notice: { type: 'exceedsLifetime', limitDays: 89 } }],
  ])('%j has the problem %j', (changes, problems) => {
    expect(findPolicyProblems({ ...EMPTY_POLICY, ...changes })).toMatchObject(problems)
  })

  test.each(['', '1.5', '-3', 'ten'])('the amount "%s" is invalid', (amount) => {
    const expiryTime = fromDurationInput({ amount, unit: 'day' }, null)
    expect(findPolicyProblems({ ...EMPTY_POLICY, expiryTime }).expiry).toEqual({ type: 'invalid' })
  })
})

describe('timeline', () => {
  function getEvents(changes, expiryDate) {
    const version = {
      createdAt: dayjs('2027-01-31T12:00').valueOf(),
      expires: expiryDate ? dayjs(`${expiryDate}T12:00`).valueOf() : null,
    }
    const events = getRotationTimeline({ ...EMPTY_POLICY, ...changes }, version)
    return events.map(({ type, time }) => `${type} ${dayjs(time).format('YYYY-MM-DD')}`)
  }

  test('months follow the calendar', () => {
    expect(getEvents({ rotateAfterCreate: 'P1M' })).toEqual(['creation 2027-01-31', 'rotation 2027-02-28'])
  })

  test("triggers before expiry count back from the version's own expiry, in time order", () => {
    expect(getEvents({ rotateBeforeExpiry: 'P10D', notifyBefore: 'P30D', expiryTime: 'P2Y' }, '2027-12-31')).toEqual([
      'creation 2027-01-31',
      'notice 2027-12-01',
      'rotation 2027-12-21',
      'expiry 2027-12-31',
    ])
  })

  test('a version without an expiry has no events that depend on it', () => {
    expect(getEvents({ rotateBeforeExpiry: 'P10D', notifyBefore: 'P30D' })).toEqual(['creation 2027-01-31'])
  })
})
