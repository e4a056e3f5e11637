import type { CloudState, FakeVault } from '../state/cloudState'
import type { FakeVersion } from '../state/item'
import { addVersion, type VersionInput } from '../state/itemStore'
import type { KeyContent } from './keyContent'

/** Adds the key behind a certificate's version. Build `content` with `createKeyContent`. */
export function addManagedKey(
  state: CloudState,
  vault: FakeVault,
  name: string,
  input: { content: KeyContent; versionId: string } & Pick<VersionInput<'key'>, 'attributes' | 'tags'>
): FakeVersion<'key'> {
  return addVersion(state, vault, 'key', name, { ...input, managed: true }).version
}
