import type { ItemVersion, KnownVault } from '@keystow/core'
import { type CurrentSecret, getNextExpiry, isExpired, prepareSecretUpdate } from '@keystow/core/secrets'
import { MessageBox, useConfirm, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { formatDate, formatDateTime } from '../../../components/format/dates'
import { toAttributeValues } from '../../../components/forms/AttributeFields'
import { useForm } from '../../../components/forms/useForm'
import { useAction } from '../../../components/hooks/useAction'
import { useNow } from '../../../components/hooks/useNow'
import { useWriteOnce } from '../../../components/hooks/useWriteOnce'
import { FormScreen } from '../../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { recordCurrentVersion } from '../../../stores/currentVersions'
import { useScope } from '../../../stores/useScope'
import { type SecretValues, toSecretInput, useConfirmWarnings, validateSecret } from '../secretForm'
import { SecretFields } from './SecretFields'
import { SecretValueField } from './SecretValueField'

/** `omittedDates` names the dates that the new version starts without. */
function getInitialValues({ metadata, value }: CurrentSecret, now: number, omittedDates: string[]): SecretValues {
  return {
    ...toAttributeValues(metadata),
    name: metadata.name,
    value: value ?? '',
    contentType: metadata.contentType ?? '',
    expires: omittedDates.includes('expires') ? null : getNextExpiry(metadata, now),
    notBefore: omittedDates.includes('notBefore') ? null : metadata.notBefore,
  }
}

function ExpiredNotice({ nextExpiry }: { nextExpiry: number | null }): ReactNode {
  const date = nextExpiry === null ? null : formatDate(nextExpiry)
  const message = date ? t`The new version will expire on ${date}.` : t`The new version won't expire.`
  return <MessageBox tone="warning" title={t`The current version has expired`} message={message} />
}

function UnreadableNotice({ isEnabled }: { isEnabled: boolean }): ReactNode {
  return isEnabled ? (
    <MessageBox
      title={t`Your role can't read the current value`}
      message={t`If it can write, you can enter a new one.`}
    />
  ) : (
    <MessageBox
      title={t`The current version is disabled`}
      message={t`Its value can't be read, so enter a new one. Turn on Enabled below to let apps use it.`}
    />
  )
}

interface EditSecretFormProps {
  vault: KnownVault
  secret: CurrentSecret
  /** False once the user has left the app or the screen. */
  isRevealed: boolean
  onReveal(): unknown
}

export function EditSecretForm({ vault, secret, isRevealed, onReveal }: EditSecretFormProps): ReactNode {
  const scope = useScope()
  const now = useNow()
  const showToast = useToast()
  const confirm = useConfirm()
  const writeOnce = useWriteOnce()
  const confirmWarnings = useConfirmWarnings()
  const { without = '' } = useLocalSearchParams<{ without?: string }>()
  const [initialValues] = useState(() => getInitialValues(secret, now, without.split(',')))
  const form = useForm({ initialValues, validate: validateSecret, onSubmit: (values) => save.run(values) })
  const leaveScreen = useDiscardGuard(form.dirty)
  const { metadata } = secret
  const { name } = metadata
  const [baseVersion, setBaseVersion] = useState(metadata)
  // What the user has typed is a draft and stays on display. Only the stored value is masked again.
  const [isValueEdited, setIsValueEdited] = useState(false)
  if (!isValueEdited && form.values.value !== initialValues.value) setIsValueEdited(true)
  const isMasked = !isRevealed && !isValueEdited && secret.value !== null

  async function confirmOverwrite(newerVersion: ItemVersion): Promise<boolean> {
    const createdAt = formatDateTime(newerVersion.createdAt)
    const isConfirmed = await confirm({
      title: t`A newer version was added`,
      message: t`${name} got a new version on ${createdAt}, after you opened the editor. Saving makes yours the current one, and that one stays in the history.`,
      confirmLabel: t`Save anyway`,
      cancelLabel: t`Keep editing`,
    })
    // A retry must not take that version for the result of its own write.
    if (isConfirmed) setBaseVersion(newerVersion)
    return isConfirmed
  }

  const save = useAction(async (values: SecretValues): Promise<void> => {
    if (!(await confirmWarnings(values))) return
    const update = prepareSecretUpdate(scope.api, vault, {
      secret: toSecretInput(values),
      baseVersion,
      confirmOverwrite,
    })
    recordCurrentVersion(scope, await writeOnce(values, update))
    showToast({ message: t`Saved a new version of ${name}` })
    leaveScreen()
  })

  return (
    <FormScreen
      title={t`Edit secret`}
      subtitle={t`Saving adds a version to ${name}`}
      submitLabel={t`Save`}
      save={save}
      onSubmit={form.submitForm}
    >
      {secret.value === null && <UnreadableNotice isEnabled={metadata.enabled} />}
      {isExpired(metadata, now) && <ExpiredNotice nextExpiry={form.values.expires} />}
      <SecretValueField form={form} onReveal={isMasked ? onReveal : undefined} />
      <SecretFields form={form} />
    </FormScreen>
  )
}
