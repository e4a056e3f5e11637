import type { CloudState } from '../state/cloudState'

export function seedSampleVaultResources(_state: CloudState): void {}
