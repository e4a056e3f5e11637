import { type Facts, MAX_SUBNET_COUNT, type Rejection, type SubnetFacts } from '@keystow/core/assistant'
import { plural, t } from '@lingui/core/macro'
import { describeCoverage, describeMatches } from './describeInventoryFacts'
import { formatCount } from './formatCount'
import { joinNames, joinSentences } from './joinPhrases'

const MAX_QUOTE_LENGTH = 140

function describeRejection(rejection: Rejection): string {
  const words = 'words' in rejection ? rejection.words.slice(0, MAX_QUOTE_LENGTH) : ''
  return {
    unknownWords: t`I don't understand “${words}”, and I won't guess. Here is what I can answer.`,
    unknownName: t`I found nothing called “${words}” in what I could read. Check the spelling, or try one of these.`,
    ambiguous: t`I'm not sure how to read that, and I won't guess. Ask one thing at a time, like these.`,
    valueRequest: t`I never see secret values. Open the item to reveal or copy its value. Here is what I can answer.`,
    writeRequest: t`I can't change anything. I can find items for you to open and change yourself.`,
    help: t`I answer from the names, dates, flags and tags saved on this device. Try one of these.`,
  }[rejection.reason]
}

function describeSubnetOutcome(outcome: SubnetFacts['outcome']): string {
  switch (outcome.status) {
    case 'planned': {
      const { addressSpace, subnets } = outcome.plan
      const parents = joinNames(outcome.parentNetworkNames)
      const avoided = joinNames(outcome.avoidedNetworkNames)
      return joinSentences(
        plural(subnets.length, {
          one: `# subnet fits in ${addressSpace}.`,
          other: `# subnets fit in ${addressSpace}.`,
        }),
        parents && t`That range belongs to ${parents}, so I avoided the subnets already there.`,
        avoided && t`I left out the addresses of ${avoided}.`,
        t`Azure reserves five addresses in each subnet.`
      )
    }
    case 'invalidAddressSpace': {
      const { addressSpace } = outcome
      return t`${addressSpace} isn't an IPv4 range that a virtual network can use. Try one like 10.20.0.0/22.`
    }
    case 'misalignedAddressSpace': {
      const { addressSpace, alignedAddressSpace } = outcome
      return t`${addressSpace} doesn't start at the beginning of its range. Did you mean ${alignedAddressSpace}?`
    }
    case 'noRoom': {
      const { addressSpace } = outcome
      const addressCount = formatCount(outcome.requiredCount)
      const networks = joinNames(outcome.overlappingNetworkNames)
      return joinSentences(
        addressSpace === null
          ? t`Those subnets need ${addressCount} addresses, and no free private range is that large.`
          : t`Those subnets need ${addressCount} addresses and don't fit in ${addressSpace}.`,
        networks && t`Addresses in that range are already used by ${networks}.`
      )
    }
  }
}

function describeSubnetFacts({ outcome, areNetworksComplete }: SubnetFacts): string {
  return joinSentences(
    describeSubnetOutcome(outcome),
    outcome.status === 'planned' &&
      !areNetworksComplete &&
      t`I couldn't list all your virtual networks, so check for overlaps before you use this.`
  )
}

/** The query engine's answer. */
export function describeFacts(facts: Facts, now: number): string {
  switch (facts.type) {
    case 'inventory':
      return joinSentences(describeMatches(facts, now), describeCoverage(facts.coverage))
    case 'subnets':
      return describeSubnetFacts(facts)
    case 'names':
      return t`These follow the Cloud Adoption Framework and Azure's rules. I haven't checked that they are free.`
    case 'incomplete':
      return facts.topic === 'names'
        ? t`Tell me the resource and its workload. I can name vaults, resource groups, virtual networks, subnets and private endpoints.`
        : t`Tell me how many hosts each subnet needs, for up to ${MAX_SUBNET_COUNT} subnets, and the address space if you have one.`
    case 'rejected':
      return describeRejection(facts)
  }
}

/** What a model's reply needs beside it, because the model may leave it out or get it wrong. */
export function describeCaveat(facts: Facts, now: number, replyText: string): string {
  if (facts.type === 'rejected')
    return replyText && t`Keystow couldn't look this up, so the model had only totals to go on.`
  if (facts.type === 'incomplete') return ''
  const answer = describeFacts(facts, now)
  return replyText.includes(answer) ? '' : t`Keystow's own result: ${answer}`
}
