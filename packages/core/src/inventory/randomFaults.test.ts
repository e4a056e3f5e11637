import { isTokenRequest } from '@keystow/fake-cloud'
import * as fc from 'fast-check'
import { createEstate, isVaultRequest } from '../../tests/estate'
import { settle } from '../../tests/sampleCloud'
import { countReadVaults, getVaultItems, getVaultLists } from './inventoryState'

const SECRET_COUNTS = [400, 120, 60, 26, 25, 1, 0, 0]
const MAX_SYNC_COUNT = 6

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Gives each kind of fault to 5% of the requests. */
async function addRandomFaults(cloud, seed) {
  const samples = await fc.sample(fc.noBias(fc.nat(19)), { seed, numRuns: 4000 })
  const isChosen = (request) => !isTokenRequest(request) && samples.pop() === 0
  for (const type of ['unauthorized', 'throttled', 'timeout']) cloud.faults.add({ type, matches: isChosen })
  cloud.faults.add({ type: 'emptyPage', matches: (request) => isVaultRequest(request) && isChosen(request) })
}

function listFakeItems({ state }) {
  return [...state.vaults.values()].flatMap(({ name, items }) =>
    [...items.secret.keys()].map((key) => `${name}/${key}`)
  )
}

function listInventoryItems(state) {
  const items = [...state.vaults.keys()].flatMap((vaultName) => getVaultItems(getVaultLists(state, vaultName)))
  return items.map(({ vaultName, name }) => `${vaultName}/${name}`)
}

test.each([1, 2, 3, 4, 5])(
  "with random 401s, 429s, timeouts and empty pages, syncing ends with exactly the fake's inventory (seed %i)",
  async (seed) => {
    const { cloud, inventory, getState } = createEstate(SECRET_COUNTS)
    await addRandomFaults(cloud, seed)

    // A first page that times out is reported to the user, and is repeated by the next sync.
    for (let count = 0; count < MAX_SYNC_COUNT; count += 1) await settle(inventory.syncStale())

    expect(countReadVaults(getState())).toBe(8)
    expect(listInventoryItems(getState()).sort()).toEqual(listFakeItems(cloud).sort())
  }
)
