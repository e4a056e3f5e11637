import type { CloudState } from '../state/cloudState'

export function seedSampleNetworks(_state: CloudState): void {}
