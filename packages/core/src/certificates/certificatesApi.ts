import type { AzureClient } from '../http/azureClient'

export type CertificatesApi = object

export function createCertificatesApi(_client: AzureClient): CertificatesApi {
  return {}
}
