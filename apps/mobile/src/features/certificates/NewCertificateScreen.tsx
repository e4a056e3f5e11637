import { isSameName, type KnownVault } from '@keystow/core'
import { getDisplayName, readPolicySettings, SELF_ISSUER } from '@keystow/core/certificates'
import { ListRow, RowGroup, Section, TextField } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import FileUpIcon from 'lucide-react-native/icons/file-up'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../components/errors/ErrorViews'
import { bindTextField, type FormErrors, getFieldError } from '../../components/forms/formHelpers'
import { TagsField, validateTags } from '../../components/forms/TagsField'
import { useForm } from '../../components/forms/useForm'
import { useNameConflict } from '../../components/forms/useNameConflict'
import { getItemHref, getVaultHref } from '../../components/navigation/navigation'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { WizardScreen } from '../../components/navigation/WizardScreen'
import { useItemList } from '../../stores/useInventory'
import { CertificateCard } from './components/CertificateCard'
import { formatPolicyKey, getIssuerLabel } from './labels'
import { IssuerField } from './policy/IssuerField'
import { KeyFields } from './policy/KeyFields'
import { PolicySummary } from './policy/PolicySummary'
import {
  type PolicyFieldsProps,
  type PolicyValues,
  toPolicySettings,
  toPolicyValues,
  validateRenewal,
  validateSubject,
} from './policy/policyForm'
import { RenewalFields } from './policy/RenewalFields'
import { SubjectFields } from './policy/SubjectFields'
import { useCreateCertificate } from './useCreateCertificate'
import { useNameValidator } from './useNameValidator'

const STEPS = ['issuer', 'subject', 'key', 'renewal', 'review'] as const
const INITIAL_VALUES = toPolicyValues({
  ...readPolicySettings({}),
  issuerName: SELF_ISSUER,
  renewalAction: 'autoRenew',
})

function ReviewStep({ form }: PolicyFieldsProps): ReactNode {
  const settings = toPolicySettings(form.values)
  return (
    <>
      <CertificateCard
        label={getIssuerLabel(settings.issuerName)}
        title={getDisplayName(settings.subject)}
        caption={formatPolicyKey(settings)}
      />
      <PolicySummary name={form.values.name} settings={settings} />
      <TagsField
        value={form.values.tags}
        error={getFieldError(form, 'tags')}
        onChange={(tags) => form.setFieldValue('tags', tags)}
      />
    </>
  )
}

export function NewCertificateScreen({ vault }: { vault: KnownVault }): ReactNode {
  const [stepIndex, setStepIndex] = useState(0)
  const step = STEPS[stepIndex] ?? 'review'
  const vaultName = vault.name
  const { items } = useItemList(vaultName, 'certificate')
  const validateName = useNameValidator(vault)
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate: (values) => validateStep(values),
    onSubmit: (values) => (step === 'review' ? save.run(values) : goToStep(stepIndex + 1)),
  })
  const leaveScreen = useDiscardGuard(form.values.name !== '' || form.values.subject !== '')
  const save = useCreateCertificate(vault, (name) =>
    leaveScreen(() => router.replace(getItemHref({ kind: 'certificate', vaultName, name }, '/request')))
  )
  const nameConflict = useNameConflict(vault, 'certificate', form.values.name, save)

  function validateStep(values: PolicyValues): FormErrors<PolicyValues> {
    const existingName = items.find((item) => isSameName(item.name, values.name))?.name
    const nameError = existingName ? t`${existingName} already exists in this vault.` : validateName(values.name)
    if (step === 'subject') return { name: nameError, ...validateSubject(values) }
    if (step === 'renewal') return validateRenewal(values)
    return step === 'review' ? { tags: validateTags(values.tags) } : {}
  }

  function goToStep(index: number): void {
    if (save.isPending) return
    save.clearError()
    // The next step's fields start without errors.
    form.setFormikState((state) => ({ ...state, submitCount: 0, touched: {}, errors: {} }))
    setStepIndex(index)
  }

  const texts = {
    issuer: { title: t`New certificate`, description: t`Azure creates the key in ${vaultName}. Choose who signs it.` },
    subject: { title: t`What is it for?` },
    key: { title: t`Choose its key` },
    renewal: { title: t`Plan its renewal` },
    review: { title: t`Review and request` },
  }

  return (
    <WizardScreen
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      {...texts[step]}
      next={{
        label: step === 'review' ? t`Request` : t`Continue`,
        isWrite: step === 'review',
        isLoading: save.isPending,
        onPress: form.submitForm,
      }}
      notice={
        nameConflict.notice ?? <ActionNotice action={{ ...save, retry: async () => void (await form.submitForm()) }} />
      }
      onBack={() => goToStep(stepIndex - 1)}
    >
      {step === 'issuer' && (
        <>
          <IssuerField vault={vault} form={form} />
          <Section title={t`Already have one?`}>
            <RowGroup>
              <ListRow
                icon={FileUpIcon}
                tone="certificate"
                title={t`Import a file`}
                subtitle={t`PFX, P12 or PEM`}
                onPress={() => router.replace(getVaultHref(vaultName, '/import-certificate'))}
              />
            </RowGroup>
          </Section>
        </>
      )}
      {step === 'subject' && (
        <>
          <TextField label={t`Name`} placeholder="api-example-com" {...bindTextField(form, 'name')} />
          <SubjectFields form={form} />
        </>
      )}
      {step === 'key' && <KeyFields vault={vault} form={form} />}
      {step === 'renewal' && <RenewalFields form={form} />}
      {step === 'review' && <ReviewStep form={form} />}
    </WizardScreen>
  )
}
