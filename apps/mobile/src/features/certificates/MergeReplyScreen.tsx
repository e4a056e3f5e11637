import { getItemKey } from '@keystow/core'
import { type CertificateChain, type FileResult, prepareMerge, readSignedReply } from '@keystow/core/certificates'
import { Button, MessageBox, StateView, useToast, ValueField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line'
import { type ReactNode, useState } from 'react'
import { ActionNotice, RequestFallback } from '../../components/errors/ErrorViews'
import { useAction } from '../../components/hooks/useAction'
import { useRequest } from '../../components/hooks/useRequest'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { WriteButton } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useServices } from '../../services/Services'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { ChainSummary } from './components/ChainSummary'
import { FileRow } from './components/FileRow'
import { describeFileProblem } from './describeFileProblem'
import { isAwaitingReply } from './labels'
import { pickCertificateFile } from './pickCertificateFile'

function MergeForm({ vault, item, signingRequest }: ItemScreenProps & { signingRequest: string }): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const { crypto, files } = useServices()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const [pastedText, setPastedText] = useState('')
  const [reply, setReply] = useState<{ fileName?: string; result: FileResult<CertificateChain> } | null>(null)
  const { value: chain, problem } = reply?.result ?? {}
  const leaveScreen = useDiscardGuard(chain !== undefined || pastedText !== '')
  const { name } = item

  const save = useAction(async (signedChain: CertificateChain): Promise<void> => {
    pick.clearError()
    const { metadata } = await writeOnce(signedChain[0].der, prepareMerge(scope.api, vault, name, signedChain))
    recordCurrentVersion(scope, metadata)
    showToast({ message: t`Merged the signed certificate` })
    leaveScreen(() => router.dismissTo(getItemHref(item)))
  })

  const pick = useAction(async (): Promise<void> => {
    const picked = await pickCertificateFile(files)
    if (!picked) return
    save.clearError()
    const result = picked.value ? await readSignedReply(crypto, picked.value.bytes, signingRequest) : picked
    setReply({ fileName: picked.value?.name, result })
  })

  const check = useAction(async () => {
    setReply({ result: await readSignedReply(crypto, new TextEncoder().encode(pastedText), signingRequest) })
  })

  function changePastedText(text: string): void {
    setPastedText(text)
    setReply(null)
  }

  return (
    <Screen
      title={t`Merge reply`}
      subtitle={name}
      accessory={<ActionNotice action={pick.error ? pick : save} />}
      footer={
        chain ? (
          <WriteButton label={t`Merge`} isLoading={save.isPending} onPress={() => save.run(chain)} />
        ) : (
          <Button
            label={t`Continue`}
            isDisabled={pastedText.trim() === ''}
            isLoading={check.isPending}
            onPress={check.run}
          />
        )
      }
    >
      <FileRow
        fileName={reply?.fileName}
        hint={t`PEM, DER or PKCS #7`}
        isRefused={problem !== undefined}
        isDisabled={save.isPending}
        onPress={pick.run}
      />
      {problem && <MessageBox isAlert tone="danger" {...describeFileProblem(problem)} />}
      {chain ? (
        <ChainSummary chain={chain} />
      ) : (
        <ValueField
          label={t`Or paste it`}
          placeholder="-----BEGIN CERTIFICATE-----"
          value={pastedText}
          onChangeText={changePastedText}
        />
      )}
    </Screen>
  )
}

export function MergeReplyScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const request = useRequest(getItemKey(item), (signal) => api.certificates.findOperation(vault, item.name, { signal }))
  const operation = request.data

  if (operation?.signingRequest && isAwaitingReply(operation)) {
    return <MergeForm vault={vault} item={item} signingRequest={operation.signingRequest} />
  }
  return (
    <Screen title={t`Merge reply`} subtitle={item.name}>
      {operation === undefined ? (
        <RequestFallback request={request} rowCount={1} />
      ) : (
        <StateView
          icon={FilePenLineIcon}
          tone="certificate"
          title={t`Nothing to merge`}
          message={t`This certificate has no signing request that waits for a reply.`}
        />
      )}
    </Screen>
  )
}
