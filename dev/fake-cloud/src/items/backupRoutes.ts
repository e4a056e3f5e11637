import type { VaultRoute } from '../http/routing'

export const backupRoutes: VaultRoute[] = []
