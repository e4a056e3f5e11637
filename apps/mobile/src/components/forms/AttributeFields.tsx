import { DAY_MS, fromTagEntries, type ItemAttributes, type TagEntry, toTagEntries } from '@keystow/core'
import { Chip, RowGroup, SwitchRow, XStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { formatExpiry } from '../format/dates'
import { useNow } from '../hooks/useNow'
import { useExpirySeverity } from '../items/ItemStatusBadge'
import { DateField } from './DateField'
import { type Form, type FormErrors, getFieldError } from './formHelpers'
import { TagsField, validateTags } from './TagsField'

const EXPIRY_PRESET_DAYS = [30, 90, 365]

export interface AttributeValues extends Omit<ItemAttributes, 'tags'> {
  tags: TagEntry[]
}

export const DEFAULT_ATTRIBUTE_VALUES: AttributeValues = { enabled: true, notBefore: null, expires: null, tags: [] }

export function toAttributeValues({ enabled, notBefore, expires, tags }: ItemAttributes): AttributeValues {
  return { enabled, notBefore, expires, tags: toTagEntries(tags) }
}

export function fromAttributeValues({ enabled, notBefore, expires, tags }: AttributeValues): ItemAttributes {
  return { enabled, notBefore, expires, tags: fromTagEntries(tags) }
}

export function validateAttributes({ notBefore, expires, tags }: AttributeValues): FormErrors<AttributeValues> {
  const isReversed = notBefore !== null && expires !== null && expires <= notBefore
  return {
    expires: isReversed ? t`The expiry must be after the activation date.` : undefined,
    tags: validateTags(tags),
  }
}

interface AttributeFieldsProps<Values extends AttributeValues> {
  form: Form<Values>
  /** False for a certificate, whose dates are part of what was signed. */
  hasDates?: boolean
}

/** Dates, tags and the enabled switch, for the forms of all three kinds. */
export function AttributeFields<Values extends AttributeValues>({
  form,
  hasDates = true,
}: AttributeFieldsProps<Values>): ReactNode {
  const now = useNow()
  const { enabled, notBefore, expires, tags } = form.values
  const severity = useExpirySeverity(expires)
  const expiryHint = severity === 'expired' ? t`This date has passed.` : formatExpiry(expires, now)

  return (
    <>
      {hasDates && (
        <>
          <DateField
            label={t`Expires`}
            emptyLabel={t`Never`}
            value={expires}
            error={getFieldError(form, 'expires')}
            hint={severity ? expiryHint : undefined}
            hintColor="warning"
            onChange={(time) => form.setFieldValue('expires', time)}
          >
            <XStack columnGap="2" flexWrap="wrap">
              {EXPIRY_PRESET_DAYS.map((days) => (
                <Chip
                  key={days}
                  label={plural(days, { one: 'In # day', other: 'In # days' })}
                  onPress={() => form.setFieldValue('expires', now + days * DAY_MS)}
                />
              ))}
            </XStack>
          </DateField>
          <DateField
            label={t`Active from`}
            emptyLabel={t`Immediately`}
            value={notBefore}
            onChange={(time) => form.setFieldValue('notBefore', time)}
          />
        </>
      )}
      <TagsField
        value={tags}
        error={getFieldError(form, 'tags')}
        onChange={(entries) => form.setFieldValue('tags', entries)}
      />
      <RowGroup>
        <SwitchRow
          label={t`Enabled`}
          description={t`Apps can use it only while it is enabled.`}
          value={enabled}
          onChange={(isEnabled) => form.setFieldValue('enabled', isEnabled)}
        />
      </RowGroup>
    </>
  )
}
