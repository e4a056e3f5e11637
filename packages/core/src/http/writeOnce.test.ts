import { VaultError } from './VaultError'
import { createWriteOnce } from './writeOnce'

const rejectWithUnknownOutcome = () => Promise.reject(new VaultError('timeout', { isOutcomeUnknown: true }))
const rejectAsUnreachable = () => Promise.reject(new VaultError('unreachable'))

test('a write whose response was lost succeeds when the state shows it', async () => {
  expect(await createWriteOnce()('a', { write: rejectWithUnknownOutcome, findResult: async () => 'found' })).toBe(
    'found'
  )
})

test('a repeated attempt is not sent when the first one turns out to be applied', async () => {
  const writeOnce = createWriteOnce()
  await writeOnce('a', { write: rejectWithUnknownOutcome, findResult: rejectAsUnreachable }).catch(() => undefined)

  expect(await writeOnce('a', { write: async () => 'written again', findResult: async () => 'found' })).toBe('found')
})

test('a repeated attempt is not sent while the state cannot be read', async () => {
  const writeOnce = createWriteOnce()
  await writeOnce('a', { write: rejectWithUnknownOutcome, findResult: rejectAsUnreachable }).catch(() => undefined)

  await expect(
    writeOnce('a', { write: async () => 'written again', findResult: rejectAsUnreachable })
  ).rejects.toMatchObject({ kind: 'unreachable' })
})

test("changed input is not answered with the earlier attempt's result", async () => {
  const writeOnce = createWriteOnce()
  await writeOnce('a', { write: rejectWithUnknownOutcome, findResult: rejectAsUnreachable }).catch(() => undefined)

  expect(await writeOnce('b', { write: async () => 'written', findResult: async () => 'found' })).toBe('written')
})
