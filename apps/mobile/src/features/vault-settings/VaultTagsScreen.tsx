import { fromTagEntries, type TagEntry, toTagEntries, type Vault } from '@keystow/core'
import { saveVaultTags } from '@keystow/core/vaults'
import { Text, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, useState } from 'react'
import { getFieldError } from '../../components/forms/formHelpers'
import { TagsField } from '../../components/forms/TagsField'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { FormScreen } from '../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { MAX_VAULT_TAG_COUNT, validateVaultTags } from '../../components/vaults/validateVaultTags'
import { useScope } from '../../stores/useScope'

export function VaultTagsScreen({ vault }: { vault: Vault }): ReactNode {
  const { t } = useLingui()
  const { api, inventory } = useScope()
  const showToast = useToast()
  // A sync can change the vault while the user edits.
  const [original] = useState(vault.tags)
  const form = useForm({
    initialValues: { tags: toTagEntries(original) },
    validate: ({ tags }) => ({ tags: validateVaultTags(tags) }),
    onSubmit: ({ tags }) => save.run(tags),
  })
  const leaveScreen = useDiscardGuard(form.dirty)

  const save = useAction(async (tags: TagEntry[]): Promise<void> => {
    inventory.upsertVault(await saveVaultTags(api, vault, { original, edited: fromTagEntries(tags) }))
    showToast({ message: t`Saved the tags` })
    leaveScreen()
  })

  return (
    <FormScreen title={t`Edit tags`} subtitle={vault.name} submitLabel={t`Save`} save={save} onSubmit={form.submitForm}>
      <Text color="secondary">{t`Tags label the vault in cost reports and policies. Anyone who can see the vault can read them.`}</Text>
      <TagsField
        maxCount={MAX_VAULT_TAG_COUNT}
        value={form.values.tags}
        error={getFieldError(form, 'tags')}
        onChange={(entries) => form.setFieldValue('tags', entries)}
      />
    </FormScreen>
  )
}
