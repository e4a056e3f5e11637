import { getPolicyChanges, readPolicySettings } from './policySettings'

const EMAIL_ACTION = { trigger: { days_before_expiry: 10 }, action: { action_type: 'EmailContacts' } }
const POLICY = {
  key_props: { exportable: true, kty: 'RSA', key_size: 3072, reuse_key: true },
  secret_props: { contentType: 'application/x-pkcs12' },
  x509_props: {
    subject: 'CN=a',
    sans: { dns_names: ['a.example.com'], upns: ['a@corp.example'] },
    ekus: ['1.3.6.1.5.5.7.3.3'],
    key_usage: ['digitalSignature', 'keyEncipherment'],
    validity_months: 12,
  },
  lifetime_actions: [{ trigger: { lifetime_percentage: 80 }, action: { action_type: 'AutoRenew' } }, EMAIL_ACTION],
  issuer: { name: 'digicert', cty: 'OV-SSL', cert_transparency: true },
}

function getChanges(edit, latestPolicy = POLICY) {
  const settings = readPolicySettings(POLICY)
  return getPolicyChanges(latestPolicy, settings, { ...settings, ...edit })
}

test('no edit changes nothing', () => {
  expect(getChanges({})).toEqual({})
})

test('a new validity keeps the usages and principal names', () => {
  expect(getChanges({ validityMonths: 6 })).toEqual({
    x509_props: { ...POLICY.x509_props, sans: { ...POLICY.x509_props.sans, emails: [] }, validity_months: 6 },
  })
})

test('a new issuer keeps the certificate type and transparency', () => {
  expect(getChanges({ issuerName: 'other' })).toEqual({
    issuer: { name: 'other', cty: 'OV-SSL', cert_transparency: true },
  })
})

test('a new trigger keeps the second lifetime action', () => {
  expect(getChanges({ triggerAmount: 70 }).lifetime_actions).toEqual([
    { trigger: { lifetime_percentage: 70 }, action: { action_type: 'AutoRenew' } },
    EMAIL_ACTION,
  ])
})

test('a change to EC drops the key size and the encipherment usage', () => {
  const { key_props, x509_props } = getChanges({ keyType: 'EC' })
  expect([key_props, x509_props.key_usage]).toEqual([
    { exportable: true, kty: 'EC', crv: 'P-256', reuse_key: true },
    ['digitalSignature'],
  ])
})

test("someone else's change to another setting stays", () => {
  const latestPolicy = { ...POLICY, x509_props: { ...POLICY.x509_props, subject: 'CN=b' } }
  expect(getChanges({ validityMonths: 6 }, latestPolicy).x509_props).toMatchObject({
    subject: 'CN=b',
    validity_months: 6,
  })
})
