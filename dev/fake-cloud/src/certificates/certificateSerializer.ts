import { getItemId, type ItemSerializer, toCommonFields, type VaultContext } from '../items/itemBodies'
import { getCurrentVersion } from '../state/item'
import { type CertificateVersion, type FakeCertificate, materializeVersion } from './certificateStore'

export function toPolicyBody(context: VaultContext, item: FakeCertificate): object {
  return {
    id: `${getItemId(context, item)}/policy`,
    ...getCurrentVersion(item).content.policy,
    attributes: { enabled: true },
  }
}

/** The bundle of a named version, which has no policy. */
export async function toVersionBundle(
  context: VaultContext,
  item: FakeCertificate,
  version: CertificateVersion
): Promise<object> {
  await materializeVersion(context, item, version)
  const { x5t, cer } = version.content
  const getLinkedId = (kind: 'secret' | 'key'): string | undefined =>
    x5t && getItemId(context, { ...item, kind }, version)
  return {
    id: getItemId(context, item, version),
    kid: getLinkedId('key'),
    sid: getLinkedId('secret'),
    x5t,
    cer,
    ...toCommonFields(context, item, version),
  }
}

export const certificateSerializer: ItemSerializer<'certificate'> = {
  kind: 'certificate',
  toListFields: (id, version) => ({ id, x5t: version.content.x5t, subject: '' }),
  toBundle: async (context, item, version) => ({
    ...(await toVersionBundle(context, item, version)),
    policy: toPolicyBody(context, item),
    pending: getCurrentVersion(item).content.operation && { id: `${getItemId(context, item)}/pending` },
  }),
  isListed: (item, url) => !!getCurrentVersion(item).content.x5t || url.searchParams.get('includePending') === 'true',
}
