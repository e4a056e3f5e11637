import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useAction } from '../../components/hooks/useAction'
import type { OutgoingFile } from '../../services/Files'
import { useServices } from '../../services/Services'

export const MIME_TYPES = {
  cer: 'application/pkix-cert',
  csr: 'application/pkcs10',
  pem: 'application/x-pem-file',
  pfx: 'application/x-pkcs12',
}

/** Returns a function that shares a public file as `{name}.{extension}` and reports a failure in a toast. */
export function useShareFile(
  name: string
): (extension: keyof typeof MIME_TYPES, content: OutgoingFile['content']) => Promise<void> {
  const { t } = useLingui()
  const { files } = useServices()
  const showToast = useToast()
  return useAction((extension: keyof typeof MIME_TYPES, content: OutgoingFile['content']) =>
    files
      .shareFile({ name: `${name}.${extension}`, mimeType: MIME_TYPES[extension], content })
      .catch(() => showToast({ message: t`Couldn't share the file`, isError: true }))
  ).run
}
