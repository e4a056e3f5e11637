import type { Tags } from '@keystow/core'
import { CONTENT_TYPES, MANUAL_ISSUER, SELF_ISSUER } from '@keystow/core/certificates'
import { getRandomBytes } from '@keystow/core/certificates/formats'
import type { FakePolicy } from '../certificates/certificateContent'
import { addIssuedVersion } from '../certificates/certificateStore'
import { getContactList } from '../certificates/contactRoutes'
import { getIssuers } from '../certificates/issuerRoutes'
import { encodeBase64Url } from '../certificates/keyConversion'
import { startOperation } from '../certificates/operations'
import { completePolicy, createPolicyKey, type PolicyInput } from '../certificates/policies'
import type { VaultContext } from '../items/itemBodies'
import type { CloudState } from '../state/cloudState'
import { getUnixTimeInDays, getVault } from './builders'

const VALIDITY_DAYS = 365
const DAYS_BETWEEN_VERSIONS = 340
const THUMBPRINT_BYTES = 20
const EC_KEY = { kty: 'EC', crv: 'P-256' }

interface CertificateSeed extends Omit<PolicyInput, 'x509_props' | 'issuer'> {
  /** The first is the common name, and with hyphens for its dots the certificate's name. */
  hostNames: [string, ...string[]]
  issuerName: string
  tags?: Tags
}

function toRequest({ hostNames, issuerName, tags, ...policy }: CertificateSeed): {
  name: string
  policy: FakePolicy
  tags?: Tags
} {
  const x509_props = { subject: `CN=${hostNames[0]},O=Example Ltd,C=GB`, sans: { dns_names: hostNames } }
  const name = hostNames[0].replaceAll('.', '-')
  return { name, tags, policy: completePolicy({ ...policy, x509_props, issuer: { name: issuerName } }) }
}

/** The versions are signed on their first read; until then the lists show a provisional thumbprint. */
function addCertificate(
  context: VaultContext,
  { expiresInDays, versionCount = 1, ...seed }: CertificateSeed & { expiresInDays: number; versionCount?: number }
): void {
  const request = toRequest(seed)
  for (let age = versionCount - 1; age >= 0; age -= 1) {
    const expiryDay = expiresInDays - age * DAYS_BETWEEN_VERSIONS
    const created = getUnixTimeInDays(expiryDay - VALIDITY_DAYS)
    const attributes = { created, nbf: created, exp: getUnixTimeInDays(expiryDay) }
    const x5t = encodeBase64Url(getRandomBytes(context.state.crypto, THUMBPRINT_BYTES))
    addIssuedVersion(
      context,
      { ...request, attributes, key: createPolicyKey(request.policy) },
      { x5t, secretValue: '' }
    )
  }
}

function seedPayments(context: VaultContext): void {
  getIssuers(context.vault).set('digicert-prod', {
    name: 'digicert-prod',
    provider: 'DigiCert',
    credentials: { account_id: '1048576', pwd: 'sample-api-key' },
    org_details: { id: '524288' },
  })
  getContactList(context.vault).contacts = [
    { email: 'pki@example.com', name: 'PKI team', phone: '+44 20 7946 0123' },
    { email: 'payments-oncall@example.com', name: 'Payments on-call' },
  ]

  const tags = { env: 'prod', team: 'payments' }
  addCertificate(context, {
    hostNames: ['api.example.com', 'api-eu.example.com'],
    issuerName: MANUAL_ISSUER,
    tags,
    expiresInDays: 2,
    versionCount: 3,
  })
  addCertificate(context, {
    hostNames: ['checkout.example.com', 'pay.example.com'],
    issuerName: 'digicert-prod',
    key_props: EC_KEY,
    tags,
    expiresInDays: 214,
  })
  addCertificate(context, {
    hostNames: ['settlement.example.com'],
    issuerName: SELF_ISSUER,
    key_props: { kty: 'RSA-HSM', exportable: false },
    tags,
    expiresInDays: 301,
  })
  startOperation(context, toRequest({ hostNames: ['partners.example.com'], issuerName: MANUAL_ISSUER, tags }))
}

function seedIdentity(context: VaultContext): void {
  const administrator = {
    first_name: 'Identity',
    last_name: 'Team',
    email: 'identity@example.com',
    phone: '+44 20 7946 0456',
  }
  getIssuers(context.vault).set('globalsign-prod', {
    name: 'globalsign-prod',
    provider: 'GlobalSign',
    credentials: { account_id: 'PAR123456_example', pwd: 'sample-password' },
    org_details: { admin_details: [administrator] },
  })
  addCertificate(context, {
    hostNames: ['login.example.com'],
    issuerName: 'globalsign-prod',
    lifetime_actions: [{ trigger: { days_before_expiry: 30 }, action: { action_type: 'EmailContacts' } }],
    tags: { env: 'prod', team: 'identity' },
    expiresInDays: 27,
    versionCount: 2,
  })
}

function seedDevelopment(context: VaultContext): void {
  const secret_props = { contentType: CONTENT_TYPES.pem }
  addCertificate(context, {
    hostNames: ['dev.example.com', '*.dev.example.com'],
    issuerName: SELF_ISSUER,
    key_props: EC_KEY,
    secret_props,
    expiresInDays: 160,
  })
  const operation = startOperation(
    context,
    toRequest({ hostNames: ['staging.example.com'], issuerName: 'digicert-test', key_props: EC_KEY })
  )
  Object.assign(operation, {
    status: 'failed',
    failureReason: 'The issuer digicert-test does not exist or is disabled.',
  })
}

export function seedSampleCertificates(state: CloudState): void {
  seedPayments({ state, vault: getVault(state, 'kv-payments-prod') })
  seedIdentity({ state, vault: getVault(state, 'kv-identity-prod') })
  seedDevelopment({ state, vault: getVault(state, 'kv-payments-dev') })
}
