import { type KeyVersion, toPublicJwkText, toPublicKeyPem } from '@keystow/core/keys'
import { type MenuAction, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CopyIcon from 'lucide-react-native/icons/copy'
import ShareIcon from 'lucide-react-native/icons/share'
import { useCopyText } from '../../components/hooks/useCopyText'
import { useServices } from '../../services/Services'

/** Returns the ways to pass on the public key. A symmetric key has none. */
export function usePublicKeyActions({ publicKey, uri, metadata }: KeyVersion): MenuAction[] {
  const { t } = useLingui()
  const { files } = useServices()
  const showToast = useToast()
  const copyText = useCopyText()
  if (!publicKey) return []

  function shareText(extension: string, mimeType: string, content: string): Promise<void> {
    return files
      .shareFile({ name: `${metadata.name}.${extension}`, mimeType, content })
      .catch(() => showToast({ message: t`Couldn't share the file`, isError: true }))
  }

  return [
    {
      label: t`Share as PEM`,
      description: t`For OpenSSL and most tools`,
      icon: ShareIcon,
      onPress: () => shareText('pem', 'application/x-pem-file', toPublicKeyPem(publicKey)),
    },
    {
      label: t`Share as JWK`,
      description: t`For token validation`,
      icon: ShareIcon,
      onPress: () => shareText('jwk.json', 'application/json', toPublicJwkText(publicKey, uri)),
    },
    { label: t`Copy as PEM`, icon: CopyIcon, onPress: () => copyText(toPublicKeyPem(publicKey)) },
    { label: t`Copy as JWK`, icon: CopyIcon, onPress: () => copyText(toPublicJwkText(publicKey, uri)) },
  ]
}
