import { CertificateClient } from '@azure/keyvault-certificates'
import { collectPages } from '@keystow/core'
import {
  applyPolicySettings,
  changeContacts,
  createImportPayload,
  decodeCertificate,
  formatSigningRequest,
  getThumbprint,
  prepareMerge,
  prepareRenewal,
  readImportFile,
  readPolicySettings,
  readSignedReply,
  savePolicySettings,
} from '@keystow/core/certificates'
import { signRequest } from '@keystow/fake-cloud/certificates/authority'
import { FIXTURE_PASSWORD, readFixture } from '../../packages/core/tests/certificateFixtures'
import { createReplayApi, RECORDED_VAULT, readRecording } from './support/recordings'
import { createSampleCloud } from './support/sampleCloud'

describe('requests', () => {
  test('every certificate request is valid under the OpenAPI documents', async () => {
    const { api, cloud, getAddress, findProblems } = createSampleCloud()
    const vault = getAddress('kv-sandbox-dev')
    const original = {
      ...readPolicySettings({}),
      subject: 'CN=a',
      alternativeNames: ['a.example.com', 'a@example.com'],
      renewalAction: 'email',
    }

    const { signingRequest } = await api.certificates.create(vault, {
      name: 'a',
      policy: applyPolicySettings({}, original),
      tags: { a: 'b' },
    })
    const reply = await signRequest(cloud.state, formatSigningRequest(signingRequest))
    const { metadata } = await prepareMerge(
      api,
      vault,
      'a',
      (await readSignedReply(crypto, Buffer.from(reply), signingRequest)).value
    ).write()
    await api.certificates.get(vault, metadata)
    await api.certificates.get(vault, { name: 'a' })
    const edited = { ...original, keyType: 'EC', format: 'pem', triggerUnit: 'days', triggerAmount: 30 }
    await savePolicySettings(api, vault, 'a', { original, edited })
    await prepareRenewal(api, vault, metadata, undefined).write()
    await api.certificates.cancelOperation(vault, 'a')
    await api.certificates.findOperation(vault, 'a')
    await api.certificates.deleteOperation(vault, 'a')
    const { value } = await readImportFile({ crypto }, readFixture('chain-reversed.pem'))
    for (const format of ['pfx', 'pem']) {
      await api.certificates.import(vault, {
        name: 'b',
        tags: {},
        ...(await createImportPayload(crypto, value, format)),
      })
    }

    expect(findProblems()).toEqual([])
  })

  test('every issuer and contact request is valid under the OpenAPI documents', async () => {
    const { api, getAddress, findProblems } = createSampleCloud()
    const vault = getAddress('kv-sandbox-dev')
    const administrators = [{ firstName: 'A', lastName: 'B', email: 'a@example.com', phone: '1' }]
    const issuer = {
      name: 'a',
      provider: 'DigiCert',
      accountId: '1',
      password: 'p',
      organizationId: '2',
      administrators,
      enabled: true,
    }

    await api.certificates.setIssuer(vault, issuer)
    await api.certificates.updateIssuer(vault, { ...issuer, password: '' })
    await api.certificates.getIssuer(vault, 'a')
    await api.certificates.listIssuers(vault)
    await api.certificates.deleteIssuer(vault, 'a')
    await changeContacts(api, vault, { added: { email: 'a@example.com', name: 'A', phone: '' } })
    await changeContacts(api, vault, { removedEmail: 'a@example.com' })

    expect(findProblems()).toEqual([])
  })
})

describe('recorded responses', () => {
  const replayExchange = (name, index) => createReplayApi([readRecording(`certificates/${name}`)[index]]).certificates

  test.each([
    ['crud', 3, 'CN=DefaultPolicy'],
    ['merge', 2, 'CN=MyCert'],
    [
      'import-pem',
      0,
      'emailAddress=opensource@microsoft.com,CN=Azure SDK,OU=Azure SDK,O=Microsoft,L=Redmond,ST=WA,C=US',
    ],
    ['import-pfx', 0, 'O=Internet Widgits Pty Ltd,ST=Some-State,C=AU'],
  ])("the certificate in %s parses to Azure's thumbprint and dates", async (name, index, subject) => {
    const { metadata, encodedCertificate } = await replayExchange(name, index).get(RECORDED_VAULT, { name: 'any' })
    const certificate = decodeCertificate(encodedCertificate)

    expect(certificate).toMatchObject({ subject, notBefore: metadata.notBefore, notAfter: metadata.expires })
    expect(Buffer.from(getThumbprint(certificate), 'hex').toString('base64url')).toBe(metadata.thumbprint)
  })

  test('a certificate that was never issued has no content', async () => {
    expect(await replayExchange('pending-cancel', 7).get(RECORDED_VAULT, { name: 'any' })).toMatchObject({
      encodedCertificate: null,
      metadata: { enabled: false, thumbprint: null },
    })
  })

  test('a pending certificate is listed without a thumbprint', async () => {
    const api = createReplayApi([readRecording('certificates/pending-unknown-issuer')[4]])
    expect(await collectPages(api.items.list(RECORDED_VAULT, 'certificate'))).toMatchObject([
      { name: 'pending-cert', thumbprint: null },
    ])
  })

  test.each([
    ['crud', 2, { status: 'completed', issuerName: 'Self' }],
    ['pending-cancel', 2, { status: 'inProgress', isCancellationRequested: true }],
    ['pending-cancel', 6, { status: 'cancelled' }],
    ['pending-unknown-issuer', 0, { status: 'inProgress', issuerName: 'Unknown', failureReason: null }],
  ])('the operation in %s, exchange %i, parses to %j', async (name, index, expected) => {
    expect(await replayExchange(name, index).findOperation(RECORDED_VAULT, 'any')).toMatchObject(expected)
  })

  test('a deleted operation is null', async () => {
    expect(await replayExchange('pending-unknown-issuer', 9).findOperation(RECORDED_VAULT, 'any')).toBeNull()
  })

  test('the merged certificate fits the recorded signing request', async () => {
    const [creation, , merge] = readRecording('certificates/merge')
    const { value } = await readSignedReply(crypto, Buffer.from(merge.responseBody.cer), creation.responseBody.csr)
    expect(value[0].subject).toBe('CN=MyCert')
  })

  test('a policy parses to its settings', async () => {
    expect(readPolicySettings(await replayExchange('policy', 5).getPolicy(RECORDED_VAULT, 'any'))).toMatchObject({
      issuerName: 'Self',
      alternativeNames: ['sdk.azure-int.net'],
      keyType: 'EC',
      curve: 'P-256',
      reusesKey: true,
      renewalAction: 'email',
      triggerAmount: 98,
    })
  })

  test('an issuer parses to its account and administrators', async () => {
    expect(await replayExchange('issuers', 1).getIssuer(RECORDED_VAULT, 'any')).toMatchObject({
      name: 'livekvtestissuer8fcd310d',
      accountId: 'keyvaultuser',
      administrators: [{ email: 'user@example.com', phone: '555-0100' }],
    })
  })

  test('the issuer list parses', async () => {
    expect(await replayExchange('issuers', 3).listIssuers(RECORDED_VAULT)).toHaveLength(3)
  })

  test.each([
    [0, []],
    [2, [{ email: 'user@example.com', phone: '555-0100' }]],
  ])('the contacts of exchange %i parse to %j', async (index, expected) => {
    expect(await replayExchange('contacts', index).listContacts(RECORDED_VAULT)).toMatchObject(expected)
  })

  test("a refused subject carries Azure's reason", async () => {
    const api = createReplayApi(readRecording('errors/400-bad-subject'))
    await expect(api.certificates.create(RECORDED_VAULT, { name: 'any', policy: {}, tags: {} })).rejects.toMatchObject({
      kind: 'badRequest',
      details: { reason: 'Property policy.x509_props has invalid value. Invalid X.500 distinguished name' },
    })
  })
})

describe("Microsoft's client on the fake", () => {
  const POLLING = { intervalInMs: 1 }

  function createCertificateClient(vaultName = 'kv-sandbox-dev') {
    const { cloud, getAddress, credential, sdkOptions } = createSampleCloud()
    return { cloud, client: new CertificateClient(getAddress(vaultName).vaultUri, credential, sdkOptions) }
  }

  test('creates a self-signed certificate and updates its policy', async () => {
    const { client } = createCertificateClient()
    const policy = { issuerName: 'Self', subject: 'CN=sdk', keyType: 'EC', keyCurveName: 'P-384' }
    const certificate = await (await client.beginCreateCertificate('sdk', policy, POLLING)).pollUntilDone()
    await client.updateCertificatePolicy('sdk', { ...certificate.policy, validityInMonths: 3 })

    expect(certificate.cer).toBeInstanceOf(Uint8Array)
    expect(await client.getCertificatePolicy('sdk')).toMatchObject({ keyCurveName: 'P-384', validityInMonths: 3 })
  })

  test('merges a signed request', async () => {
    const { client, cloud } = createCertificateClient('kv-payments-prod')
    const { csr } = (await client.getCertificateOperation('partners-example-com', POLLING)).getOperationState()
      .certificateOperation
    const signingRequest = Buffer.from(csr).toString('base64')
    const reply = await signRequest(cloud.state, formatSigningRequest(signingRequest))
    const { value: chain } = await readSignedReply(crypto, Buffer.from(reply), signingRequest)

    const certificate = await client.mergeCertificate(
      'partners-example-com',
      chain.map(({ der }) => Buffer.from(der, 'latin1'))
    )

    expect(certificate.properties.enabled).toBe(true)
  })

  test('imports a PFX file', async () => {
    const { client } = createCertificateClient()
    const { properties } = await client.importCertificate('sdk', readFixture('rsa-3des.pfx'), {
      password: FIXTURE_PASSWORD,
    })
    expect(Buffer.from(properties.x509Thumbprint).toString('hex')).toBe('0e9c9a146fe5dc44a21151a70a9114d6fe6dc5ca')
  })

  test.each(['pkcs1-rsa.pem', 'chain-reversed.pem'])('is refused the unconverted %s', async (fileName) => {
    const { client } = createCertificateClient()
    const policy = { issuerName: 'Unknown', subject: 'CN=sdk', contentType: 'application/x-pem-file' }
    await expect(client.importCertificate('sdk', readFixture(fileName), { policy })).rejects.toMatchObject({
      statusCode: 400,
    })
  })

  test.each([
    [true, 4],
    [false, 3],
  ])('lists with includePending %s', async (includePending, expectedCount) => {
    const { client } = createCertificateClient('kv-payments-prod')
    expect(await Array.fromAsync(client.listPropertiesOfCertificates({ includePending }))).toHaveLength(expectedCount)
  })

  test('creates an issuer and reads it without its password', async () => {
    const { client } = createCertificateClient()
    await client.createIssuer('sdk', 'DigiCert', { accountId: '1', password: 'p' })
    expect(await client.getIssuer('sdk')).toMatchObject({ provider: 'DigiCert', accountId: '1', password: undefined })
  })

  test('sets and deletes contacts', async () => {
    const { client } = createCertificateClient()
    await client.setContacts([{ email: 'a@example.com' }])
    await client.deleteContacts()
    await expect(client.getContacts()).rejects.toMatchObject({ code: 'ContactsNotFound' })
  })
})
