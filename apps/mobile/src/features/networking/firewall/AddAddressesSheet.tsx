import {
  getEnclosingRange,
  MAX_IP_RULE_COUNT,
  type ParsedIpList,
  parseIpList,
  type RefusedIpEntry,
} from '@keystow/core/network'
import { Button, MessageBox, Sheet, TextField } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'

const MAX_LISTED_PROBLEM_COUNT = 5
const MAX_QUOTED_LENGTH = 45

function describeProblem({ text, problem }: RefusedIpEntry): string {
  if (problem === 'hostBitsSet') {
    const range = getEnclosingRange(text)
    return t`${text} isn't the start of its range. Use ${range}, or the address alone.`
  }
  const entry = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text
  return {
    malformed: t`"${entry}" isn't an IPv4 address or CIDR range.`,
    ipv6: t`${entry} is IPv6. The firewall takes only IPv4.`,
    addressSpan: t`${entry} needs CIDR notation, such as 203.0.113.0/24.`,
    allAddresses: t`${entry} is the whole internet. Set the default action to Allow instead.`,
    private: t`${entry} is in a private range. Add its subnet instead.`,
    reserved: t`${entry} is in a reserved range, which the internet doesn't use.`,
    duplicate: t`${entry} is already in the list.`,
    tooMany: t`${entry} is over Azure's limit of ${MAX_IP_RULE_COUNT} rules.`,
  }[problem]
}

function RefusalNotice({ entries }: { entries: readonly RefusedIpEntry[] }): ReactNode {
  const lines = entries.slice(0, MAX_LISTED_PROBLEM_COUNT).map(describeProblem)
  const unlistedCount = entries.length - lines.length
  return (
    <MessageBox
      isAlert
      tone="danger"
      title={plural(entries.length, { one: "# entry can't be added", other: "# entries can't be added" })}
      message={(unlistedCount > 0 ? [...lines, t`And ${unlistedCount} more.`] : lines).join('\n')}
    />
  )
}

interface AddressFormProps {
  /** The owner keeps it, so that it survives a dismissal of the sheet. */
  text: string
  existingRules: readonly string[]
  onTextChange(text: string): void
  onAdd(ipRules: readonly string[]): void
}

function AddressForm({ text: initialText, existingRules, onTextChange, onAdd }: AddressFormProps): ReactNode {
  // The sheet's portal delivers new props one render late, which a controlled input cannot use.
  const [text, setText] = useState(initialText)
  const [refusedList, setRefusedList] = useState<ParsedIpList | null>(null)
  const validCount = refusedList?.ipRules.length ?? 0

  function changeText(nextText: string): void {
    setText(nextText)
    setRefusedList(null)
    onTextChange(nextText)
  }

  function submitText(): void {
    const list = parseIpList(text, existingRules)
    if (list.refusedEntries.length > 0) setRefusedList(list)
    else onAdd(list.ipRules)
  }

  return (
    <>
      <TextField
        label={t`Addresses or ranges`}
        hint={t`Public IPv4 only. You can paste a list.`}
        placeholder={'203.0.113.7\n198.51.100.0/24'}
        multiline
        isMonospace
        keyboardType="numbers-and-punctuation"
        value={text}
        onChangeText={changeText}
      />
      {refusedList && <RefusalNotice entries={refusedList.refusedEntries} />}
      {refusedList && validCount > 0 ? (
        <Button
          label={plural(validCount, { one: 'Add the valid entry', other: 'Add the # valid entries' })}
          onPress={() => onAdd(refusedList.ipRules)}
        />
      ) : (
        <Button label={t`Add`} isDisabled={text.trim() === ''} onPress={submitText} />
      )}
    </>
  )
}

export function AddAddressesSheet({
  isOpen,
  onClose,
  ...formProps
}: AddressFormProps & { isOpen: boolean; onClose(): void }): ReactNode {
  return (
    <Sheet title={t`Add addresses`} isOpen={isOpen} onClose={onClose}>
      <AddressForm {...formProps} />
    </Sheet>
  )
}
