import { memoizeByOwner } from '@keystow/core'
import type { FakeResponse } from '../http/responses'
import type { CloudState, FakeVault } from '../state/cloudState'

type VaultDefinition = Omit<FakeVault, 'items'>

/** An Azure Policy assignment with the `deny` effect. */
interface FakePolicy {
  subscriptionId: string
  displayName: string
  isCompliant(vault: VaultDefinition): boolean
}

const getPolicies = memoizeByOwner((_state: CloudState): FakePolicy[] => [])

export function addPolicy(state: CloudState, policy: FakePolicy): void {
  getPolicies(state).push(policy)
}

/** Returns Azure's 403 when a policy denies the creation of `vault`. */
export function findPolicyDenial(state: CloudState, vault: VaultDefinition): FakeResponse | undefined {
  const policy = getPolicies(state).find(
    ({ subscriptionId, isCompliant }) => subscriptionId === vault.subscriptionId && !isCompliant(vault)
  )
  if (!policy) return undefined
  const error = {
    code: 'RequestDisallowedByPolicy',
    target: vault.name,
    message: `Resource '${vault.name}' was disallowed by policy.`,
    additionalInfo: [{ type: 'PolicyViolation', info: { policyAssignmentDisplayName: policy.displayName } }],
  }
  return { status: 403, body: { error } }
}
