import { Field, RadioRows, RowGroup, SwitchRow, TextField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { getSkuLabel } from '../../../components/format/labels'
import { bindTextField, type Form, getFieldError } from '../../../components/forms/formHelpers'
import { TagsField } from '../../../components/forms/TagsField'
import { MAX_VAULT_TAG_COUNT } from '../../../components/vaults/validateVaultTags'
import { getPermissionModelLabel } from '../../../components/vaults/vaultLabels'
import type { VaultValues } from '../vaultForm'

export function OptionsStep({ form }: { form: Form<VaultValues> }): ReactNode {
  const { t } = useLingui()
  const { sku, purgeProtection, permissionModel, tags } = form.values
  return (
    <>
      <Field label={t`SKU`}>
        <RadioRows
          label={t`SKU`}
          options={[
            { value: 'standard', label: getSkuLabel('standard'), description: t`Software-protected keys` },
            { value: 'premium', label: getSkuLabel('premium'), description: t`Adds hardware-backed (HSM) keys` },
          ]}
          value={sku}
          onChange={(value) => form.setFieldValue('sku', value)}
        />
      </Field>
      <TextField
        label={t`Retention in days`}
        hint={t`How long deleted items stay recoverable, from 7 to 90 days. This can't be changed later.`}
        keyboardType="number-pad"
        {...bindTextField(form, 'softDeleteDays')}
      />
      <RowGroup>
        <SwitchRow
          label={t`Purge protection`}
          description={t`Nobody can purge a deleted item or the vault early. Once on, it can't be turned off.`}
          value={purgeProtection}
          onChange={(value) => form.setFieldValue('purgeProtection', value)}
        />
      </RowGroup>
      <Field label={t`Permission model`}>
        <RadioRows
          label={t`Permission model`}
          options={[
            {
              value: 'rbac',
              label: getPermissionModelLabel('rbac'),
              description: t`Recommended. An owner assigns the roles.`,
            },
            {
              value: 'accessPolicy',
              label: getPermissionModelLabel('accessPolicy'),
              description: t`The older model. Any contributor can give access.`,
            },
          ]}
          value={permissionModel}
          onChange={(value) => form.setFieldValue('permissionModel', value)}
        />
      </Field>
      <TagsField
        maxCount={MAX_VAULT_TAG_COUNT}
        value={tags}
        error={getFieldError(form, 'tags')}
        onChange={(entries) => form.setFieldValue('tags', entries)}
      />
    </>
  )
}
