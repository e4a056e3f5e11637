import type { ExpiryGroup } from '@keystow/core/expiry'
import { IconButton, Spinner, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ShareIcon from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useAction } from '../../../components/hooks/useAction'
import { useNow } from '../../../components/hooks/useNow'
import { useSettings } from '../../../stores/settings'
import { useScope } from '../../../stores/useScope'
import { createExpiryExport } from '../expiryExport'

export function ExportButton({ groups }: { groups: readonly ExpiryGroup[] }): ReactNode {
  const { t } = useLingui()
  const showToast = useToast()
  const { inventory, services } = useScope()
  const now = useNow()
  const { thresholds } = useSettings()

  async function shareList(): Promise<void> {
    const items = groups.flatMap((group) => group.items)
    const file = await createExpiryExport({ state: inventory.store.getState(), items, now, thresholds })
    await services.files.shareFile(file)
  }
  const share = useAction(() =>
    shareList().catch(() => showToast({ message: t`Couldn't export the list`, isError: true }))
  )

  return (
    <>
      {share.isPending && <Spinner />}
      <IconButton
        icon={ShareIcon}
        label={t`Export this list as CSV`}
        isDisabled={share.isPending}
        onPress={() => share.run()}
      />
    </>
  )
}
