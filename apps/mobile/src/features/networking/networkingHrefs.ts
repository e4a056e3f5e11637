import { getResourceIdSegment } from '@keystow/core'
import { getResourceName } from '@keystow/core/network'
import { getVaultHref } from '../../components/navigation/navigation'

/** `subpath` starts with `/`. */
export function getNetworkingHref(vaultName: string, subpath: string): string {
  return getVaultHref(vaultName, `/networking${subpath}`)
}

/** The zone is named by its parts, so that a link cannot make a zone's screen address another kind of resource. */
export function getZoneHref(
  vaultName: string,
  zoneId: string,
  screen: 'zone' | 'record-set' | 'new-record-set' | 'new-link',
  parameters: Record<string, string> = {}
): string {
  const query = new URLSearchParams({
    subscription: getResourceIdSegment(zoneId, 'subscriptions'),
    group: getResourceIdSegment(zoneId, 'resourceGroups'),
    zone: getResourceName(zoneId),
    ...parameters,
  })
  return getNetworkingHref(vaultName, `/dns/${screen}?${query}`)
}
