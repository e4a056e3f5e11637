import { findFacts } from '@keystow/core/assistant'
import { createSources, NOW } from '../../../../../../packages/core/src/assistant/tests/sampleSources'
import '../../../locales/i18n'
import { describeFacts } from './describeFacts'

const UNREAD = " I couldn't read kv-locked, so there may be more."

test.each([
  ['What expires this week?', `2 items expire in the next 7 days.${UNREAD}`],
  ['Which keys expire tomorrow?', `No keys expire on 14 Jan 2027.${UNREAD}`],
  ['What expires in March?', `1 item expires between 1 Mar 2027 and 31 Mar 2027.${UNREAD}`],
  ['What expires in 48 hours?', `1 item expires in the next 2 days.${UNREAD}`],
  ['What expired in the last 10 days?', `1 item expired in the last 10 days.${UNREAD}`],
  ['secrets in kv-dev that are expired or disabled', '1 secret is in kv-dev and either has expired or is disabled.'],
  ['secrets not tagged env=prod', `3 secrets aren't tagged “env: prod”.${UNREAD}`],
  ['How many certificates are there?', `I found 3 certificates.${UNREAD}`],
  ['keys in public vaults', '1 key is in a vault that is open to all networks.'],
  ['Which vaults lack purge protection?', '2 vaults lack purge protection.'],
  ['Which vaults have disabled keys?', `1 vault holds keys that are disabled.${UNREAD}`],
  ['Plan a subnet for 300 hosts in 10.9.0.0/24', "Those subnets need 512 addresses and don't fit in 10.9.0.0/24."],
  ['Which RSA keys expire?', "I don't understand “rsa”, and I won't guess. Here is what I can answer."],
])('the answer to "%s" states how it was read', async (question, expectedAnswer) => {
  expect(describeFacts(await findFacts(question, createSources()), NOW)).toBe(expectedAnswer)
})
