export const CLOUD_ENVIRONMENTS = ['commercial', 'usgov', 'china'] as const
export type CloudEnvironment = (typeof CLOUD_ENVIRONMENTS)[number]

export interface Cloud {
  loginUrl: string
  managementHost: string
  vaultHostSuffix: string
  privateDnsZoneName: string
}

export const CLOUDS: Record<CloudEnvironment, Cloud> = {
  commercial: {
    loginUrl: 'https://login.microsoftonline.com',
    managementHost: 'management.azure.com',
    vaultHostSuffix: 'vault.azure.net',
    privateDnsZoneName: 'privatelink.vaultcore.azure.net',
  },
  usgov: {
    loginUrl: 'https://login.microsoftonline.us',
    managementHost: 'management.usgovcloudapi.net',
    vaultHostSuffix: 'vault.usgovcloudapi.net',
    privateDnsZoneName: 'privatelink.vaultcore.usgovcloudapi.net',
  },
  china: {
    loginUrl: 'https://login.partner.microsoftonline.cn',
    managementHost: 'management.chinacloudapi.cn',
    vaultHostSuffix: 'vault.azure.cn',
    privateDnsZoneName: 'privatelink.vaultcore.azure.cn',
  },
}

/** The API that an access token is issued for. */
export type Audience = 'management' | 'vault'

export function getAudienceUrl(cloud: Cloud, audience: Audience): string {
  return `https://${audience === 'management' ? cloud.managementHost : cloud.vaultHostSuffix}`
}

export function getVaultUri(cloud: Cloud, vaultName: string): string {
  return `https://${vaultName.toLowerCase()}.${cloud.vaultHostSuffix}`
}

/** Returns the audience that `url` belongs to, or null when no token may be sent to it. */
export function getUrlAudience(cloud: Cloud, url: URL): Audience | null {
  if (url.protocol !== 'https:' || url.port !== '' || url.username !== '' || url.password !== '') return null
  if (url.hostname === cloud.managementHost) return 'management'
  const [firstLabel, ...suffixLabels] = url.hostname.split('.')
  return firstLabel && suffixLabels.join('.') === cloud.vaultHostSuffix ? 'vault' : null
}
