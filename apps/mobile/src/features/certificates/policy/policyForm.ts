import type { TagEntry } from '@keystow/core'
import {
  getMaxTriggerAmount,
  isEmailAddress,
  isHostName,
  MAX_VALIDITY_MONTHS,
  normalizeSubject,
  type PolicySettings,
  parseDistinguishedName,
  splitAlternativeNames,
} from '@keystow/core/certificates'
import { t } from '@lingui/core/macro'
import type { Form, FormErrors } from '../../../components/forms/formHelpers'

type TextSettings = 'alternativeNames' | 'validityMonths' | 'triggerAmount'

/** The policy editor leaves `name` and `tags` empty. */
export interface PolicyValues extends Omit<PolicySettings, TextSettings>, Record<TextSettings, string> {
  name: string
  tags: TagEntry[]
}

export interface PolicyFieldsProps {
  form: Form<PolicyValues>
}

export function toPolicyValues(settings: PolicySettings): PolicyValues {
  return {
    ...settings,
    name: '',
    tags: [],
    alternativeNames: settings.alternativeNames.join('\n'),
    validityMonths: String(settings.validityMonths),
    triggerAmount: String(settings.triggerAmount),
  }
}

export function toPolicySettings({ name: _name, tags: _tags, ...values }: PolicyValues): PolicySettings {
  const subject = values.subject.trim()
  // Browsers ignore the common name, so a bare host name is also an alternative name.
  const subjectName = subject.includes('.') && isHostName(subject) ? subject : ''
  return {
    ...values,
    subject: normalizeSubject(subject),
    alternativeNames: splitAlternativeNames(`${subjectName} ${values.alternativeNames}`),
    validityMonths: Number(values.validityMonths),
    triggerAmount: Number(values.triggerAmount),
  }
}

function validateRange(text: string, maximum: number): string | undefined {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= maximum
  return isValid ? undefined : t`Enter a whole number from 1 to ${maximum}.`
}

export function validateSubject({ subject, alternativeNames, validityMonths }: PolicyValues): FormErrors<PolicyValues> {
  const invalidName = splitAlternativeNames(alternativeNames).find((name) => !isHostName(name) && !isEmailAddress(name))
  return {
    subject: parseDistinguishedName(normalizeSubject(subject))
      ? undefined
      : t`Enter a host name, or a name such as CN=example.com, O=Example.`,
    alternativeNames: invalidName && t`${invalidName} isn't a host name or an e-mail address.`,
    validityMonths: validateRange(validityMonths, MAX_VALIDITY_MONTHS),
  }
}

export function validateRenewal({
  renewalAction,
  triggerAmount,
  triggerUnit,
  validityMonths,
}: PolicyValues): FormErrors<PolicyValues> {
  const maximum = getMaxTriggerAmount(triggerUnit, Number(validityMonths) || MAX_VALIDITY_MONTHS)
  return { triggerAmount: renewalAction ? validateRange(triggerAmount, maximum) : undefined }
}
