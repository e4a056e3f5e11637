import { systemClock } from '@keystow/core'
import { createTimedClipboard } from '@keystow/core/clipboard'
import { sha256 } from '@noble/hashes/sha2.js'
import { createFakeClipboard } from './fakeClipboard'

// Node's digest resolves on a worker thread, which fake timers do not wait for.
const synchronousCrypto = { subtle: { digest: async (_algorithm, bytes) => sha256(bytes) } }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function copyValue(platform, hasFocus = () => true) {
  const system = createFakeClipboard(platform, hasFocus)
  const clipboard = createTimedClipboard(system, systemClock, synchronousCrypto)
  await clipboard.setSensitiveText('hunter2', 60_000)
  return { system, clipboard }
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('a second copy gets its own full lifetime', async () => {
    const { system, clipboard } = await copyValue(platform)
    await jest.advanceTimersByTimeAsync(30_000)
    await clipboard.setSensitiveText('hunter3', 60_000)
    await jest.advanceTimersByTimeAsync(59_000)
    expect(system.getText()).toBe('hunter3')
  })

  test("the app's own later copy of a URI survives", async () => {
    const { system, clipboard } = await copyValue(platform, () => false)
    await clipboard.setText('https://example.com')
    await jest.advanceTimersByTimeAsync(60_000)
    expect(system.getText()).toBe('https://example.com')
  })

  test('clear empties the clipboard and ends the countdown', async () => {
    const { system, clipboard } = await copyValue(platform)
    await clipboard.clear()
    expect([system.getText(), clipboard.countdown.getState().deadline]).toEqual(['', null])
  })
})

test.each([
  ['ios', 'shopping list'],
  ['android', ''],
])('on %s, a clip replaced while the app is in the background ends as "%s"', async (platform, expectedText) => {
  const { system } = await copyValue(platform, () => false)
  await system.setText('shopping list')
  await jest.advanceTimersByTimeAsync(60_000)
  expect(system.getText()).toBe(expectedText)
})

test('on android, the app clears on time in the foreground when the alarm is late', async () => {
  const { system } = await copyValue('android')
  system.manualExpiry.scheduleAlarm(90_000)
  await jest.advanceTimersByTimeAsync(60_000)
  expect(system.getText()).toBe('')
})
