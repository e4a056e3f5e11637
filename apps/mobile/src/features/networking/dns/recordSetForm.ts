import {
  findRecordSetNameProblem,
  hasDuplicateRecords,
  isValidFieldText,
  MAX_SECONDS,
  MAX_UINT16,
  RECORD_FIELDS,
  type RecordFieldFormat,
  type RecordFieldName,
  type RecordSetDraft,
} from '@keystow/core/dns'
import { t } from '@lingui/core/macro'
import type { FormErrors } from '../../../components/forms/formHelpers'

export function getRecordFieldLabel(name: RecordFieldName): string {
  return {
    ipv4Address: t`IPv4 address`,
    ipv6Address: t`IPv6 address`,
    cname: t`Alias for`,
    preference: t`Preference`,
    exchange: t`Mail server`,
    ptrdname: t`Domain name`,
    priority: t`Priority`,
    weight: t`Weight`,
    port: t`Port`,
    target: t`Target`,
    value: t`Text`,
    email: t`Contact`,
    refreshTime: t`Refresh (seconds)`,
    retryTime: t`Retry (seconds)`,
    expireTime: t`Expire (seconds)`,
    minimumTtl: t`Minimum TTL (seconds)`,
  }[name]
}

export function validateRecordField(format: RecordFieldFormat, text: string | undefined): string | undefined {
  if (isValidFieldText(format, text)) return undefined
  return {
    ipv4: t`Enter an IPv4 address, such as 10.0.0.4.`,
    ipv6: t`Enter an IPv6 address, such as fd00::4.`,
    hostName: t`Enter a domain name, such as host.example.com.`,
    uint16: t`Enter a whole number from 0 to ${MAX_UINT16}.`,
    seconds: t`Enter a whole number from 0 to ${MAX_SECONDS}.`,
    text: t`Enter the text.`,
  }[format]
}

export function validateRecordSetName(draft: RecordSetDraft, zoneName: string): string | undefined {
  const problem = findRecordSetNameProblem(draft, zoneName)
  if (!problem) return undefined
  return {
    malformed: t`Use letters, digits, hyphens, underscores and dots, or @ for the zone itself.`,
    includesZone: t`Leave out ${zoneName}. Use @ for the zone itself.`,
    cnameAtApex: t`A CNAME record can't be at @. Give it a name.`,
  }[problem]
}

function validateRecords(draft: RecordSetDraft): string | undefined {
  const hasInvalidField = draft.records.some((record) =>
    RECORD_FIELDS[draft.type].some(({ name, format }) => !isValidFieldText(format, record[name]))
  )
  if (hasInvalidField) return t`Check the marked fields`
  return hasDuplicateRecords(draft) ? t`Two records are the same.` : undefined
}

export function validateRecordSetContent(draft: RecordSetDraft): FormErrors<RecordSetDraft> {
  return { ttl: validateRecordField('seconds', draft.ttl), records: validateRecords(draft) }
}
