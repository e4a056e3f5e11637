import {
  type DurationInput,
  type DurationProblem,
  findPolicyProblems,
  fromDurationInput,
  type RotationPolicy,
  toDurationInput,
} from '@keystow/core/keys'
import { t } from '@lingui/core/macro'
import type { FormErrors } from '../../components/forms/formHelpers'
import { formatDayCount } from './keyLabels'

export type RotationTrigger = 'never' | 'afterCreate' | 'beforeExpiry'

/** Each duration keeps its value while it is switched off. */
export interface PolicyValues {
  trigger: RotationTrigger
  rotation: DurationInput
  hasExpiry: boolean
  expiry: DurationInput
  hasNotice: boolean
  notice: DurationInput
}

export function toPolicyValues(policy: RotationPolicy): PolicyValues {
  const { rotateAfterCreate, rotateBeforeExpiry, expiryTime, notifyBefore } = policy
  const scheduledTrigger = rotateAfterCreate ? 'afterCreate' : 'beforeExpiry'
  return {
    trigger: rotateAfterCreate || rotateBeforeExpiry ? scheduledTrigger : 'never',
    rotation: toDurationInput(rotateAfterCreate ?? rotateBeforeExpiry ?? 'P60D'),
    hasExpiry: expiryTime !== null,
    expiry: toDurationInput(expiryTime ?? 'P1Y'),
    hasNotice: notifyBefore !== null,
    notice: toDurationInput(notifyBefore ?? 'P30D'),
  }
}

/** A duration that the user did not edit stays exactly as `savedPolicy` has it. */
export function fromPolicyValues(values: PolicyValues, savedPolicy: RotationPolicy): RotationPolicy {
  const rotation = fromDurationInput(values.rotation, savedPolicy.rotateAfterCreate ?? savedPolicy.rotateBeforeExpiry)
  return {
    rotateAfterCreate: values.trigger === 'afterCreate' ? rotation : null,
    rotateBeforeExpiry: values.trigger === 'beforeExpiry' ? rotation : null,
    expiryTime: values.hasExpiry ? fromDurationInput(values.expiry, savedPolicy.expiryTime) : null,
    notifyBefore: values.hasNotice ? fromDurationInput(values.notice, savedPolicy.notifyBefore) : null,
  }
}

function describeProblem(problem: DurationProblem | null): string | undefined {
  if (!problem) return undefined
  const limit = 'limitDays' in problem ? formatDayCount(problem.limitDays) : ''
  return {
    invalid: t`Enter a whole number.`,
    expiryRequired: t`Turn on "New versions expire" to rotate before expiry.`,
    tooShort: t`The minimum is ${limit}.`,
    tooLong: t`The maximum is 100 years.`,
    exceedsLifetime: t`The maximum is ${limit} with this lifetime.`,
  }[problem.type]
}

export function validatePolicy(policy: RotationPolicy): FormErrors<PolicyValues> {
  const { rotation, expiry, notice } = findPolicyProblems(policy)
  return { rotation: describeProblem(rotation), expiry: describeProblem(expiry), notice: describeProblem(notice) }
}
