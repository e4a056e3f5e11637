import type { RemoteKind } from '@keystow/core/assistant'
import { Button, IconButton, MessageBox, PasswordField, TextField, useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ListIcon from 'lucide-react-native/icons/list'
import PlugIcon from 'lucide-react-native/icons/plug'
import TrashIcon from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { bindTextField } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useServices } from '../../services/Services'
import { removeServer, saveServer, useAssistantSettings } from './assistantSettings'
import { ModelSheet } from './components/ModelSheet'
import { StoredStateGate } from './components/StoredStateGate'
import { hasSavedKey, type ServerValues, toEndpoint, validateServer } from './serverForm'
import { useServerChecks } from './useServerChecks'
import { getHostName, getProviderLabel } from './wording/providerLabels'

function ServerForm({ kind }: { kind: RemoteKind }): ReactNode {
  const { t } = useLingui()
  const services = useServices()
  const confirm = useConfirm()
  const showToast = useToast()
  const server = useAssistantSettings()[kind]
  const isHosted = kind === 'hosted'
  const form = useForm<ServerValues>({
    initialValues: { address: server?.baseUrl ?? '', apiKey: '', model: server?.model ?? '' },
    validate: (values) => validateServer(kind, values, server),
    onSubmit: (values) => save.run(values),
  })
  const leaveScreen = useDiscardGuard(form.dirty)
  const checks = useServerChecks(kind, form.values)

  const save = useAction(async (values: ServerValues): Promise<void> => {
    await saveServer(services, kind, { ...(await toEndpoint(services, kind, values)), model: values.model.trim() })
    showToast({ message: t`The assistant now uses this server` })
    leaveScreen()
  })

  const removal = useAction(async (baseUrl: string): Promise<void> => {
    const hostName = getHostName(baseUrl)
    const isConfirmed = await confirm({
      title: t`Remove ${hostName}?`,
      message: t`Its address and key are removed from this device.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await removeServer(services, kind, baseUrl)
    leaveScreen()
  })

  /** Marks the invalid ones of `fieldNames` instead of running `check`. */
  function runWhenValid(check: 'connection' | 'models', fieldNames: (keyof ServerValues)[]): void {
    const errors = validateServer(kind, form.values, server)
    const invalidNames = fieldNames.filter((name) => errors[name])
    for (const name of invalidNames) void form.setFieldTouched(name)
    if (invalidNames.length > 0) return
    save.clearError()
    removal.clearError()
    void checks.runCheck(check)
  }

  const storageNotice =
    (save.error ?? removal.error) &&
    ({ tone: 'danger', title: t`Couldn't use this device's storage. Try again.` } as const)
  const notice = storageNotice ?? checks.notice

  return (
    <Screen
      title={getProviderLabel(kind)}
      subtitle={
        isHosted
          ? t`Any OpenAI-compatible service, with your own key`
          : t`Ollama, llama.cpp or LM Studio on your network`
      }
      actions={
        server && (
          <IconButton
            icon={TrashIcon}
            color="danger"
            label={t`Remove server`}
            onPress={() => removal.run(server.baseUrl)}
          />
        )
      }
      accessory={notice && <MessageBox isAlert {...notice} />}
      footer={<Button label={t`Save`} isLoading={save.isPending} onPress={form.submitForm} />}
    >
      <TextField
        label={t`Address`}
        keyboardType="url"
        hint={
          isHosted
            ? t`The https:// base URL from your provider, with or without /v1.`
            : t`The computer's private IP address or .local name, and the port. With or without /v1.`
        }
        {...bindTextField(form, 'address')}
      />
      <PasswordField
        label={t`API key`}
        placeholder={hasSavedKey(kind, form.values.address, server) ? t`Saved. Type to replace it` : undefined}
        hint={
          isHosted
            ? t`Kept in this device's keychain and sent only to this address.`
            : t`Only if your server asks for one. It is sent only to this address.`
        }
        {...bindTextField(form, 'apiKey')}
      />
      <TextField label={t`Model`} {...bindTextField(form, 'model')} />
      <Button
        variant="secondary"
        isCompact
        icon={ListIcon}
        label={t`Choose from the server`}
        isLoading={checks.runningCheck === 'models'}
        onPress={() => runWhenValid('models', ['address', 'apiKey'])}
      />
      <Button
        variant="secondary"
        isCompact
        icon={PlugIcon}
        label={t`Test connection`}
        isLoading={checks.runningCheck === 'connection'}
        onPress={() => runWhenValid('connection', ['address', 'apiKey', 'model'])}
      />
      <ModelSheet
        models={checks.models}
        value={form.values.model}
        onClose={checks.clearResult}
        onChange={(model) => {
          checks.clearResult()
          void form.setFieldValue('model', model)
        }}
      />
    </Screen>
  )
}

export function ServerScreen({ kind }: { kind: RemoteKind }): ReactNode {
  return (
    <StoredStateGate renderFrame={(content) => <Screen title={getProviderLabel(kind)}>{content}</Screen>}>
      <ServerForm kind={kind} />
    </StoredStateGate>
  )
}
