import type { Subscription } from '@keystow/core'
import { isUsableNameStatus } from '@keystow/core/vaults'
import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { useForm } from '../../../components/forms/useForm'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { WizardScreen } from '../../../components/navigation/WizardScreen'
import { useVaultSetup } from '../useVaultSetup'
import { useLocationChoices, useNameStatus } from '../useWizardRequests'
import { getInitialValues, STEPS, type Step, toVaultInput, validateStep } from '../vaultForm'
import { LocationStep } from './LocationStep'
import { NameStep } from './NameStep'
import { OptionsStep } from './OptionsStep'
import { ReviewStep } from './ReviewStep'
import { SetupProgress } from './SetupProgress'

function getStepTexts(step: Step): { title: string; description?: string } {
  return {
    location: {
      title: t`New vault`,
      description: t`Choose where it lives. Pick a region near your apps, because the region can't be changed later.`,
    },
    name: {
      title: t`Name your vault`,
      description: t`The name becomes part of the vault's address and can't be changed later.`,
    },
    options: { title: t`Set up protection` },
    review: { title: t`Review and create` },
  }[step]
}

export function VaultWizard({ subscriptions }: { subscriptions: readonly Subscription[] }): ReactNode {
  const [step, setStep] = useState<Step>('location')
  const [initialValues] = useState(() => getInitialValues(subscriptions))
  const stepIndex = STEPS.indexOf(step)
  const form = useForm({
    initialValues,
    validate: (values) => validateStep(step, values),
    onSubmit: () => showStep(STEPS[stepIndex + 1] ?? step),
  })
  const subscription = subscriptions.find(({ id }) => id === form.values.subscriptionId)
  const input = subscription && toVaultInput(form.values, subscription)
  const locationChoices = useLocationChoices(subscription)
  const nameStatus = useNameStatus(step === 'name' ? input : undefined)
  const { setup, status, start, discard } = useVaultSetup()
  useDiscardGuard(form.dirty && !setup)

  function showStep(nextStep: Step): void {
    // Otherwise the submit of one step would show the next step's errors before the user has typed.
    form.setFormikState((state) => ({ ...state, submitCount: 0, touched: {}, errors: {} }))
    setStep(nextStep)
  }

  function changeAnswers(): void {
    discard()
    if (status.error?.kind === 'alreadyExists') showStep('name')
  }

  if (setup) return <SetupProgress setup={setup} status={status} onChangeAnswers={changeAnswers} />

  const isNameUsable = !nameStatus.isLoading && (!nameStatus.data || isUsableNameStatus(nameStatus.data))
  const next =
    step === 'review'
      ? { label: t`Create vault`, isWrite: true, isDisabled: !input, onPress: () => input && start(input) }
      : { label: t`Continue`, isDisabled: step === 'name' && !isNameUsable, onPress: form.submitForm }

  return (
    <WizardScreen
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      next={next}
      onBack={() => showStep(STEPS[stepIndex - 1] ?? step)}
      {...getStepTexts(step)}
    >
      {step === 'location' && <LocationStep form={form} subscriptions={subscriptions} {...locationChoices} />}
      {step === 'name' && <NameStep form={form} subscriptionName={subscription?.name ?? ''} nameStatus={nameStatus} />}
      {step === 'options' && <OptionsStep form={form} />}
      {step === 'review' && input && <ReviewStep input={input} resourceGroups={locationChoices.resourceGroups.data} />}
    </WizardScreen>
  )
}
