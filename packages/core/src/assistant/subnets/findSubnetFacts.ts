import type { Rejection } from '../engine/query'
import type { SubnetQuestion } from './parseSubnetQuestion'
import { type ExistingNetwork, planSubnets, type SubnetOutcome } from './planSubnets'

export interface NetworkListing {
  networks: readonly ExistingNetwork[]
  /** False when the networks of some subscription could not be listed. */
  isComplete: boolean
}

export interface SubnetFacts {
  type: 'subnets'
  outcome: SubnetOutcome
  areNetworksComplete: boolean
}

export function findSubnetFacts(
  { target, requests }: SubnetQuestion,
  { networks, isComplete }: NetworkListing
): SubnetFacts | Rejection {
  const toFacts = (outcome: SubnetOutcome): SubnetFacts => ({
    type: 'subnets',
    outcome,
    areNetworksComplete: isComplete,
  })
  if (target === null || target.includes('/')) return toFacts(planSubnets(target, requests, networks))

  const namedNetworks = networks.filter(({ name }) => name.toLowerCase() === target)
  if (namedNetworks.length > 1) return { type: 'rejected', reason: 'ambiguous' }
  const outcomes = namedNetworks
    .flatMap(({ addressPrefixes }) => addressPrefixes)
    .map((addressSpace) => planSubnets(addressSpace, requests, networks))
  const outcome = outcomes.find(({ status }) => status === 'planned') ?? outcomes[0]
  return outcome ? toFacts(outcome) : { type: 'rejected', reason: 'unknownName', words: target }
}
