export type { ResourceGroup } from './vaultManagementApi'
