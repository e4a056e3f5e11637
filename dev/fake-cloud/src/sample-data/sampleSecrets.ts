import { CONTENT_TYPES } from '@keystow/core/secrets'
import type { CloudState } from '../state/cloudState'
import { getLiveItem } from '../state/itemStore'
import { addSecret, getVault, markDeleted, type SecretSeed } from './builders'

const { json, xml, connectionString, apiKey } = CONTENT_TYPES

function createConnectionString(database: string, password: string): string {
  return `Server=tcp:sql.example.com,1433;Database=${database};User ID=app;Password=${password};Encrypt=True;`
}

function createCheckoutConfig(retries: number, timeout: number): string {
  return JSON.stringify({ region: 'eu', retries, cache: true, timeout }, null, 2)
}

function createSampleValues(label: string, versionCount = 1): string[] {
  return Array.from(
    { length: versionCount },
    (_, index) => `sample-${label}-${(48_271 * (index + label.length)).toString(36)}`
  )
}

function createServiceSecrets(services: readonly string[], env: string): SecretSeed[] {
  return services.flatMap((team, index) => [
    {
      name: `${team}-client-secret`,
      values: createSampleValues(team, 2),
      tags: { env, team },
      expiresInDays: 38 + index * 13,
      ageInDays: 20 + index * 3,
    },
    {
      name: `${team}-queue-connection`,
      values: [`Endpoint=sb://${team}.example.com/;SharedAccessKeyName=send;SharedAccessKey=c2FtcGxl=`],
      contentType: connectionString,
      tags: { env, team },
      expiresInDays: 150 + index * 20,
      ageInDays: 60 + index,
    },
  ])
}

const SAML_METADATA =
  '<EntityDescriptor entityID="https://sso.example.com"><SPSSODescriptor><NameIDFormat>email</NameIDFormat></SPSSODescriptor></EntityDescriptor>'
const PAYMENT_SERVICES = [
  'billing',
  'fraud',
  'invoices',
  'ledger',
  'payouts',
  'receipts',
  'refunds',
  'reporting',
  'settlement',
  'tax',
  'wallet',
]

function getSecretsByVault(): Record<string, SecretSeed[]> {
  return {
    'kv-payments-prod': [
      {
        name: 'orders-db-connection',
        values: createSampleValues('orders', 3).map((password) => createConnectionString('orders', password)),
        contentType: connectionString,
        tags: { env: 'prod', team: 'orders' },
        expiresInDays: 5,
        ageInDays: 85,
      },
      {
        name: 'gateway-api-key',
        values: createSampleValues('gateway', 60),
        contentType: apiKey,
        tags: { env: 'prod', team: 'gateway' },
        expiresInDays: 21,
        ageInDays: 9,
        daysBetweenVersions: 14,
      },
      {
        name: 'checkout-config',
        values: [createCheckoutConfig(2, 30), createCheckoutConfig(3, 30), createCheckoutConfig(5, 10)],
        contentType: json,
        tags: { owner: 'checkout' },
        ageInDays: 2,
      },
      { name: 'legacy-saml-metadata', values: [SAML_METADATA], contentType: xml, enabled: false, ageInDays: 400 },
      {
        name: 'smtp-password',
        values: createSampleValues('smtp', 2),
        tags: { env: 'prod' },
        expiresInDays: -7,
        ageInDays: 187,
      },
      { name: 'webhook-signing-secret', values: createSampleValues('webhook'), ageInDays: 120 },
      ...createServiceSecrets(PAYMENT_SERVICES, 'prod'),
    ],
    'kv-identity-prod': [
      { name: 'session-cookie-secret', values: createSampleValues('session', 12), expiresInDays: 26, ageInDays: 4 },
      { name: 'sso-metadata', values: [SAML_METADATA], contentType: xml, ageInDays: 70 },
      { name: 'sms-provider-api-key', values: createSampleValues('sms'), contentType: apiKey, expiresInDays: 64 },
      ...createServiceSecrets(['directory', 'login', 'profile'], 'prod'),
    ],
    'kv-data-prod': [
      {
        name: 'warehouse-db-connection',
        values: [createConnectionString('warehouse', 'sample-warehouse')],
        contentType: connectionString,
        expiresInDays: 75,
      },
      ...createServiceSecrets(['etl', 'lakehouse'], 'prod'),
    ],
    'kv-payments-dev': [
      {
        name: 'orders-db-connection',
        values: [createConnectionString('orders-dev', 'sample-dev')],
        contentType: connectionString,
        tags: { env: 'dev', team: 'orders' },
      },
      {
        name: 'feature-flags',
        values: ['{"newCheckout":true,"instantRefunds":false}'],
        contentType: json,
        ageInDays: 1,
      },
      ...createServiceSecrets(PAYMENT_SERVICES.slice(0, 4), 'dev'),
    ],
    'kv-identity-dev': createServiceSecrets(['directory', 'login'], 'dev'),
    'kv-sandbox-dev': [
      { name: 'prototype-api-key', values: createSampleValues('prototype'), contentType: apiKey, ageInDays: 12 },
    ],
    'kv-platform-shared': [
      {
        name: 'monitoring-api-key',
        values: createSampleValues('monitoring', 4),
        contentType: apiKey,
        tags: { team: 'platform' },
        expiresInDays: 47,
      },
      { name: 'status-page-token', values: createSampleValues('status'), contentType: 'text/plain', enabled: false },
    ],
    'kv-build-shared': [
      {
        name: 'registry-password',
        values: createSampleValues('registry', 5),
        tags: { team: 'platform' },
        expiresInDays: 58,
      },
      { name: 'package-feed-token', values: createSampleValues('feed'), expiresInDays: 200 },
    ],
  }
}

const DELETED_SECRETS = [
  { vaultName: 'kv-payments-prod', name: 'old-gateway-api-key', daysAgo: 12 },
  { vaultName: 'kv-payments-dev', name: 'load-test-token', daysAgo: 3 },
  { vaultName: 'kv-payments-dev', name: 'staging-db-connection', daysAgo: 24 },
]

export function seedSampleSecrets(state: CloudState): void {
  for (const [vaultName, seeds] of Object.entries(getSecretsByVault())) {
    for (const seed of seeds) addSecret(state, getVault(state, vaultName), seed)
  }
  for (const { vaultName, name, daysAgo } of DELETED_SECRETS) {
    const vault = getVault(state, vaultName)
    addSecret(state, vault, { name, values: createSampleValues(name), ageInDays: 200 })
    markDeleted(vault, getLiveItem(vault, 'secret', name), daysAgo)
  }
}
