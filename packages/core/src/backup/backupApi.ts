import type { AzureClient } from '../http/azureClient'

export type BackupApi = object

export function createBackupApi(_client: AzureClient): BackupApi {
  return {}
}
