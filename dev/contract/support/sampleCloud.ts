import {
  createFakeCloud,
  createFakeVaultApi,
  getVault,
  getVaultAddress,
  issueAccessToken,
  isTokenRequest,
  seedSampleCompany,
} from '@keystow/fake-cloud'
import { findRequestProblems } from './openApi'
import { createSdkHttpClient } from './sdkHttpClient'

/** The sample company, with the app's client and the credential and options for Microsoft's clients. */
export function createSampleCloud() {
  const cloud = createFakeCloud({ crypto, transitionMs: 0 })
  const company = seedSampleCompany(cloud.state)
  const requests = cloud.recordRequests()

  const credential = {
    async getToken(scopes) {
      const audience = String(scopes).includes('management') ? 'management' : 'vault'
      const token = issueAccessToken(cloud.state, company.administrator, company.tenant.id, audience)
      return { token, expiresOnTimestamp: Date.now() + 3_600_000 }
    },
  }

  return {
    cloud,
    company,
    api: createFakeVaultApi(cloud, company.administrator),
    getAddress: (vaultName) => getVaultAddress(cloud.state, getVault(cloud.state, vaultName)),
    credential,
    sdkOptions: {
      httpClient: createSdkHttpClient(cloud),
      disableChallengeResourceVerification: true,
      retryOptions: { maxRetries: 0 },
    },
    /** Checks every request so far against the OpenAPI documents, except those for which `isExcluded` returns true. */
    findProblems(isExcluded = () => false) {
      const checkedRequests = requests.filter((request) => !isTokenRequest(request) && !isExcluded(request))
      return checkedRequests.length > 0 ? checkedRequests.flatMap(findRequestProblems) : ['No request was sent']
    },
  }
}
