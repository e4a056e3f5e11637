import { isWriteRequest } from '@keystow/fake-cloud'
import { settle } from '../../tests/sampleCloud'
import { createSampleNetwork } from '../../tests/sampleNetwork'
import { createWriteOnce } from '../http/writeOnce'
import { changeLink, prepareLinkCreation, prepareZoneCreation, removeRecordSet, saveRecordSet } from './dnsWrites'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function setUpZone() {
  const context = createSampleNetwork()
  const { api, internalZone: zone } = context
  const base = (await settle(api.dns.getRecordSet(zone, { type: 'A', name: 'mail' }))).value
  const [link] = (await settle(api.dns.listLinks(zone))).value
  return { ...context, zone, base, link }
}

describe('a record set', () => {
  test("that a colleague changed is a conflict, with the colleague's version", async () => {
    const { api, zone, base } = await setUpZone()
    await settle(saveRecordSet(api, zone, { ...base, ttl: 5 }, base))

    const { value } = await settle(saveRecordSet(api, zone, { ...base, ttl: 60 }, base))
    expect(value).toMatchObject({ isConflict: true, current: { ttl: 5 } })
  })

  test('that a colleague deleted is not created again by an edit', async () => {
    const { api, zone, base } = await setUpZone()
    await settle(removeRecordSet(api, zone, base))
    expect((await settle(saveRecordSet(api, zone, base, base))).value).toEqual({ isConflict: true, current: null })
  })

  test('that a colleague changed is not deleted', async () => {
    const { api, zone, base } = await setUpZone()
    await settle(saveRecordSet(api, zone, { ...base, ttl: 5 }, base))
    expect((await settle(removeRecordSet(api, zone, base))).value.isConflict).toBe(true)
  })

  test('is not overwritten by a new one of the same name', async () => {
    const { api, zone, base } = await setUpZone()
    const { value } = await settle(saveRecordSet(api, zone, { ...base, ttl: 60 }, null))
    expect(value).toMatchObject({ isConflict: true, current: { ttl: 3600 } })
  })

  test.each([
    ['timeout', 'timeout'],
    ['lostResponse', 'timeout'],
    ['unauthorized', undefined],
    ['forbidden', 'forbidden'],
    ['throttled', undefined],
    ['serverError', 'server'],
    ['unreachable', 'unreachable'],
  ])('saved under the fault %s ends in the error %s, and a retry is no conflict', async (type, errorKind) => {
    const { api, cloud, zone, base } = await setUpZone()
    const saveEdit = () => settle(saveRecordSet(api, zone, { ...base, ttl: 60 }, base))
    cloud.faults.add({ type, count: 1, matches: isWriteRequest })

    expect((await saveEdit()).error?.kind).toBe(errorKind)
    expect((await saveEdit()).value).toMatchObject({ isConflict: false, current: { ttl: 60 } })
  })
})

test('a zone whose name is taken is refused', async () => {
  const { api, zone } = await setUpZone()
  expect((await settle(prepareZoneCreation(api, zone).write())).error.kind).toBe('alreadyExists')
})

test.each([
  ['zone', ({ api, getReference }) => prepareZoneCreation(api, getReference('/privateDnsZones/new.example.com'))],
  [
    'link',
    ({ api, zone, networkId }) =>
      prepareLinkCreation(api, zone, { name: 'data', networkId, isAutoRegistrationEnabled: false }),
  ],
])('a new %s whose response is lost succeeds with one write', async (_description, prepareCreation) => {
  const context = await setUpZone()
  context.cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })

  const { error } = await settle(createWriteOnce()(null, prepareCreation(context)))
  expect([error, context.countWrites()]).toEqual([undefined, 1])
})

describe('a link with a stale etag', () => {
  test('is not removed', async () => {
    const { api, zone, link } = await setUpZone()
    await settle(changeLink(api, zone, link, 'disableRegistration'))
    expect((await settle(changeLink(api, zone, link, 'remove'))).value).toMatchObject({
      isAutoRegistrationEnabled: false,
    })
  })

  test('is no conflict when it already holds the change', async () => {
    const { api, zone, link } = await setUpZone()
    await settle(changeLink(api, zone, link, 'disableRegistration'))
    expect(await settle(changeLink(api, zone, link, 'disableRegistration'))).toEqual({ value: null })
  })
})
