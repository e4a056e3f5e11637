import { createItem, createSources } from '../tests/sampleSources'
import { findFacts } from './findFacts'

const ask = (question, sources = createSources()) => findFacts(question, sources)
const joinNames = (rows) => rows?.map(({ name }) => name).join(' ')

test.each([
  ['What expires this week?', 'api-cert db-password'],
  ["what's expiring soon", 'api-cert db-password signing-key www-cert'],
  ['Anything about to expire?', 'api-cert db-password signing-key www-cert'],
  ['Which secrets expire in the next 60 days?', 'db-password db-login'],
  ['certs expiring within two weeks', 'api-cert'],
  ['In the next month, which keys will expire?', 'signing-key'],
  ['Is anything running out tomorrow?', 'api-cert'],
  ['Does anything expire today?', ''],
  ['what expires in 48 hours', 'api-cert'],
  ['What expires next week?', 'db-password'],
  ['Show me everything that expires this month', 'api-cert db-password signing-key'],
  ['What is due next month?', 'www-cert'],
  ['Which items expire in March?', 'db-login'],
  ['certificates that expire before 2027-02-07', 'api-cert'],
  ['certificates that expire by 7 February', 'api-cert www-cert'],
  ['What expires after June 2027?', 'root-cert'],
  ['what expires in 2028', 'root-cert'],
  ['items expiring between February and March', 'www-cert db-login'],
  ['certificates set to expire in more than 30 days', 'root-cert'],
  ['Which key expires next?', 'signing-key'],
  ['Show db-password and api-cert', 'api-cert db-password'],
  ['Which secrets expire by the end of the year?', 'db-password db-login'],
  ['What has expired?', 'old-token smtp-password'],
  ['List overdue secrets in kv-prod', 'smtp-password'],
  ['What expired in the last 10 days?', 'smtp-password'],
  ['what expired more than a month ago', 'old-token'],
  ['What has expired but is still enabled?', 'smtp-password'],
  ["Which secrets haven't expired?", 'db-password db-login webhook-token'],
  ["Which certificates won't expire in the next 30 days?", 'root-cert'],
  ['What is disabled?', 'old-token test-key'],
  ['Are any keys turned off?', 'test-key'],
  ["Which secrets aren't enabled?", 'old-token'],
  ['keys that are not disabled', 'signing-key'],
  ['Which secrets never expire?', 'webhook-token'],
  ['items without an expiry date', 'test-key webhook-token'],
  ['What has no expiration?', 'test-key webhook-token'],
  ["keys that don't have an expiry", 'test-key'],
  ['What is expired, disabled or without expiry?', 'old-token smtp-password test-key webhook-token'],
  ['expired and expiring secrets', 'old-token smtp-password db-password'],
  ['What is expired and disabled?', 'old-token'],
  ['keys and certificates expiring in 20 days', 'api-cert signing-key'],
  ["What's in the kv-dev vault?", 'old-token db-login test-key'],
  ['keys in kv-dev or kv-prod', 'signing-key test-key'],
  ['secrets that are not in kv-prod', 'old-token db-login'],
  ['What expires soon, except certificates?', 'db-password signing-key'],
  ['How many certificates do we have across all vaults?', 'api-cert www-cert root-cert'],
  ['What is tagged env=prod?', 'smtp-password db-password'],
  ['secrets with tag team: orders that expire this week', 'db-password'],
  ['items tagged identity', 'signing-key'],
  ['keys without an env tag', 'signing-key'],
  ['Which secrets are untagged?', 'old-token webhook-token'],
  ['secrets with password in the name', 'smtp-password db-password'],
  ['items whose name starts with db', 'db-password db-login'],
  ['When does www-cert expire?', 'www-cert'],
  ['Which vault has signing-key?', 'signing-key'],
  ['keys in vaults without purge protection', 'test-key'],
])('lists the items for "%s"', async (question, expectedNames) => {
  const facts = await ask(question)
  expect([facts.query?.subject, joinNames(facts.items)]).toEqual(['items', expectedNames])
})

test.each([
  ['Which vaults lack purge protection?', 'kv-dev kv-locked'],
  ["which key vaults aren't purge protected", 'kv-dev kv-locked'],
  ['Where is purge protection turned off?', 'kv-dev kv-locked'],
  ['vaults with purge protection enabled', 'kv-prod kv-web'],
  ['Which vaults are open to all networks?', 'kv-dev kv-web'],
  ['Do we have any public vaults?', 'kv-dev kv-web'],
  ['vaults without a firewall', 'kv-dev kv-web'],
  ['Which vaults are not open to the internet?', 'kv-locked kv-prod'],
  ['vaults where purge protection is not enabled', 'kv-dev kv-locked'],
  ['private vaults', 'kv-locked'],
  ['Which vaults lack purge protection or are open to all networks?', 'kv-dev kv-locked kv-web'],
  ['vaults with no purge protection and no firewall', 'kv-dev'],
  ['Is kv-web purge protected?', 'kv-web'],
  ['vaults tagged env=prod', 'kv-locked kv-prod'],
  ['Which vaults have expired secrets?', 'kv-dev kv-prod'],
  ["Which vaults couldn't be read?", 'kv-locked'],
  ['How many vaults are there?', 'kv-dev kv-locked kv-prod kv-web'],
])('lists the vaults for "%s"', async (question, expectedNames) => {
  const facts = await ask(question)
  expect([facts.query?.subject, joinNames(facts.vaults)]).toEqual(['vaults', expectedNames])
})

test.each([
  ['How many secrets are in each vault?', 'kv-prod 3, kv-dev 2'],
  ['What is disabled, by type?', 'key 1, secret 1'],
  ['Count keys by team tag', 'null 1, identity 1'],
])('counts the groups for "%s"', async (question, expectedCounts) => {
  const { groups } = await ask(question)
  expect(groups?.map(({ key, itemCount }) => `${key} ${itemCount}`).join(', ')).toBe(expectedCounts)
})

test.each([
  ['Suggest a vault name for billing in production in West Europe', 'kv-billing-prod-weu'],
  ['What should I call a resource group for the shop team in prod?', 'rg-shop-prod-001'],
  ['name a new orders vnet in dev in eastus2', 'vnet-orders-dev-eus2'],
  ['Suggest a name for a subnet for web', 'snet-web'],
])('suggests an unused name for "%s"', async (question, expectedName) => {
  expect((await ask(question)).suggestions?.[0].name).toBe(expectedName)
})

test.each([
  [
    'Plan subnets in 10.60.0.0/22 for web 200, app 100 and data 20',
    'web 10.60.0.0/24, app 10.60.1.0/25, data 10.60.1.128/27',
  ],
  ['Split 192.168.0.0/24 into three subnets of 27 hosts', ' 192.168.0.0/27,  192.168.0.32/27,  192.168.0.64/27'],
  ['I need a subnet for 28 hosts in 172.16.0.0/24', ' 172.16.0.0/26'],
  ['Plan a subnet in vnet-hub with 250 hosts', ' 10.0.1.0/24'],
  ['Suggest an address space for 1,000 hosts', ' 10.1.0.0/22'],
])('plans the subnets for "%s"', async (question, expectedSubnets) => {
  const { outcome } = await ask(question)
  expect(outcome?.plan.subnets.map(({ name, cidr }) => `${name ?? ''} ${cidr}`).join(', ')).toBe(expectedSubnets)
})

describe('a question that is only partly understood', () => {
  test.each([
    ['What expires in kv-billing?', 'unknownName', 'kv-billing'],
    ['Plan a subnet in vnet-spoke with 20 hosts', 'unknownName', 'vnet-spoke'],
    ['Which secrets expire in prod?', 'unknownWords', 'prod'],
    ['Which RSA keys are disabled?', 'unknownWords', 'rsa'],
    ['secrets updated this week', 'unknownWords', 'updated'],
    ['Show the top 3 expired secrets', 'unknownWords', 'top 3'],
    ['What expires on 30 February?', 'unknownWords', 'on 30 february'],
    ['vaults with only keys', 'unknownWords', 'only'],
    ['Plan a subnet for 1,500 hosts', 'unknownWords', '1,500 hosts'],
    ['Plan a subnet for 50 hosts, but not in 10.1.0.0/16', 'unknownWords', 'but not'],
    ['Suggest a vault name for billing without hyphens', 'unknownWords', 'without hyphens'],
  ])('"%s" is rejected with the words at fault', async (question, reason, words) => {
    expect(await ask(question)).toEqual({ type: 'rejected', reason, words })
  })

  test.each([
    'What was disabled this week?',
    'What is disabled this week?',
    'What expired next week?',
    'What will be expired by March?',
    'expired secrets and disabled keys',
    'expired secrets or disabled keys',
    'secrets in kv-prod and keys in kv-dev',
    'What is expired and what is disabled?',
    'secrets that are not expired or disabled',
    'secrets that are expired and disabled or without expiry',
    'Which vaults have no expired secrets?',
    "Which vaults don't have keys?",
    'Which vaults are disabled?',
    'Are all secrets enabled?',
    "Aren't there expired secrets?",
    'everything but secrets',
    'What expires soon, except secrets in kv-prod?',
    'secrets in vaults tagged env=prod',
    'vaults without purge protection or a firewall',
    'public keys',
    'secrets with env!=prod',
    'secrets that will be disabled',
    'Which secret is in every vault?',
    'secrets that are not',
    'Which is it?',
    'Plan 3 subnets for 10 and 20 hosts',
  ])('"%s" is rejected', async (question) => {
    expect((await ask(question)).type).toBe('rejected')
  })
})

test.each([
  ['What is the value of db-password?', { type: 'rejected', reason: 'valueRequest' }],
  ['Delete expired secrets', { type: 'rejected', reason: 'writeRequest' }],
  ['What can you do?', { type: 'rejected', reason: 'help' }],
  ['Suggest a name for a storage account', { type: 'incomplete', topic: 'names' }],
  ['Plan a subnet', { type: 'incomplete', topic: 'subnets' }],
  ['Plan 51 subnets of 10 hosts', { type: 'incomplete', topic: 'subnets' }],
])('"%s" gets guidance in place of an answer', async (question, expectedFacts) => {
  expect(await ask(question)).toEqual(expectedFacts)
})

test.each([
  ['What is disabled?', ''],
  ['What is enabled?', 'issued-cert'],
  ['What expires this week?', 'issued-cert'],
  ['What never expires?', ''],
  ['Which certificates are pending?', 'pending-cert'],
  ["Which certificates haven't been issued yet?", 'pending-cert'],
  ['expiring and pending certificates', 'issued-cert pending-cert'],
  ['List certificates', 'issued-cert pending-cert'],
])('with a pending certificate, "%s" lists "%s"', async (question, expectedNames) => {
  const items = [
    createItem('kv-web', 'certificate', 'issued-cert', 2),
    createItem('kv-web', 'certificate', 'pending-cert', 3, { thumbprint: null, enabled: false }),
  ]
  expect(joinNames((await ask(question, createSources({ items }))).items)).toBe(expectedNames)
})

describe('coverage', () => {
  test('names the vaults that could not be read', async () => {
    expect((await ask('What is disabled?')).coverage.unreadVaultNames).toEqual(['kv-locked'])
  })

  test('leaves out an unread vault that the question does not concern', async () => {
    expect((await ask('What is disabled in kv-dev?')).coverage.unreadVaultNames).toEqual([])
  })

  test('names a vault whose settings are unknown instead of counting it as safe', async () => {
    const sources = createSources({ extraVaults: [{ name: 'kv-by-uri' }] })
    expect((await ask('Which vaults lack purge protection?', sources)).coverage.unreadVaultNames).toEqual(['kv-by-uri'])
  })

  test('names a vault whose cached items could not be refreshed', async () => {
    const sources = createSources()
    sources.inventory.lists.get('kv-dev').key.error = { kind: 'firewall' }
    expect((await ask('disabled keys', sources)).coverage.staleVaultNames).toEqual(['kv-dev'])
  })
})

test('counts every match but returns only the 50 that expire first', async () => {
  const items = Array.from({ length: 300 }, (_, index) => createItem('kv-dev', 'key', `k${300 - index}`, 300 - index))
  const facts = await ask('keys', createSources({ items }))
  expect([facts.matchCount, facts.items.length, facts.items[0].name, facts.items[49].name]).toEqual([
    300,
    50,
    'k1',
    'k50',
  ])
})

test('refuses a question of more than 1,000 characters', async () => {
  await expect(ask('a'.repeat(1001))).rejects.toThrow('question has 1001 characters; the limit is 1000')
})
