import { findTagsProblem, MAX_TAG_COUNT, MAX_TAG_LENGTH, type TagEntry } from '@keystow/core'
import { Field, IconButton, Input, TextButton, XStack, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import PlusIcon from 'lucide-react-native/icons/plus'
import XIcon from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'

export function validateTags(entries: readonly TagEntry[], maxCount = MAX_TAG_COUNT): string | undefined {
  const problem = findTagsProblem(entries, maxCount)
  if (!problem) return undefined
  return {
    tooMany: t`Use at most ${maxCount} tags.`,
    missingName: t`Give each tag a name.`,
    duplicateName: t`Two tags have the same name.`,
    tooLong: t`A tag's name and value can have ${MAX_TAG_LENGTH} characters each.`,
  }[problem]
}

interface TagsFieldProps {
  value: readonly TagEntry[]
  error?: string
  /** Defaults to an item's limit. */
  maxCount?: number
  onChange(value: TagEntry[]): void
}

export function TagsField({ value, error, maxCount = MAX_TAG_COUNT, onChange }: TagsFieldProps): ReactNode {
  function renderTag(tag: TagEntry, index: number): ReactNode {
    const position = index + 1
    const changeTag = (changes: Partial<TagEntry>): void =>
      onChange(value.map((other) => (other === tag ? { ...tag, ...changes } : other)))
    return (
      <XStack key={position} gap="2">
        <YStack flex={1}>
          <Input
            label={t`Name of tag ${position}`}
            placeholder={t`Name`}
            value={tag.name}
            onChangeText={(name) => changeTag({ name })}
          />
        </YStack>
        <YStack flex={1}>
          <Input
            label={t`Value of tag ${position}`}
            placeholder={t`Value`}
            value={tag.value}
            onChangeText={(text) => changeTag({ value: text })}
          />
        </YStack>
        <IconButton
          icon={XIcon}
          label={t`Remove tag ${position}`}
          onPress={() => onChange(value.filter((other) => other !== tag))}
        />
      </XStack>
    )
  }

  return (
    <Field label={t`Tags`} error={error}>
      {value.map(renderTag)}
      {value.length < maxCount && (
        <TextButton icon={PlusIcon} label={t`Add tag`} onPress={() => onChange([...value, { name: '', value: '' }])} />
      )}
    </Field>
  )
}
