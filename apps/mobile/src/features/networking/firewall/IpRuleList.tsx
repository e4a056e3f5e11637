import { describeIpRange, filterIpRules, type ListChange, type NetworkRules } from '@keystow/core/network'
import { Button, GroupedList, PAGE_MARGIN, SearchField, StateView, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import GlobeIcon from 'lucide-react-native/icons/globe'
import PlusIcon from 'lucide-react-native/icons/plus'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { AddAddressesSheet } from './AddAddressesSheet'
import { InactiveRulesNotice, RuleRow } from './RuleRow'

interface IpRuleListProps {
  rules: NetworkRules
  change: ListChange
  savedIpRules: readonly string[]
  /** Typed in the sheet and not added yet. */
  addressText: string
  onAddressTextChange(text: string): void
  onChange(ipRules: readonly string[]): void
}

function describeRule(rule: string): string {
  const { addressCount, firstAddress, lastAddress } = describeIpRange(rule)
  return addressCount === 1 ? t`One address` : t`${firstAddress} to ${lastAddress}`
}

export function IpRuleList({
  rules,
  change,
  savedIpRules,
  addressText,
  onAddressTextChange,
  onChange,
}: IpRuleListProps): ReactNode {
  const [queryText, setQueryText] = useState('')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { ipRules } = rules
  const listedRules = [...change.added, ...savedIpRules]

  function addRules(addedRules: readonly string[]): void {
    onChange([...ipRules, ...addedRules])
    onAddressTextChange('')
    setQueryText('')
    setIsSheetOpen(false)
  }

  const header = (
    <YStack px={PAGE_MARGIN} gap="3" pb="3">
      <InactiveRulesNotice rules={rules} />
      {listedRules.length > 0 && (
        <SearchField label={t`Find an address`} value={queryText} onChangeText={setQueryText} />
      )}
      <Button
        variant="secondary"
        isCompact
        icon={PlusIcon}
        label={t`Add addresses`}
        onPress={() => setIsSheetOpen(true)}
      />
    </YStack>
  )

  return (
    <>
      <GroupedList
        header={header}
        groups={[{ key: 'ipRules', rows: filterIpRules(listedRules, queryText) }]}
        getRowKey={(rule) => rule}
        renderRow={(rule) => (
          <RuleRow
            rule={rule}
            title={rule.replace(/\/32$/, '')}
            subtitle={describeRule(rule)}
            change={change}
            onRemove={() => onChange(ipRules.filter((other) => other !== rule))}
            onRestore={() => onChange([...ipRules, rule])}
          />
        )}
        emptyState={
          listedRules.length > 0 ? (
            <StateView
              icon={SearchXIcon}
              title={t`Nothing matches`}
              message={t`No rule has this text or covers this address.`}
            />
          ) : (
            <StateView
              icon={GlobeIcon}
              title={t`No IP rules`}
              message={t`Add the public addresses of your offices and services.`}
            />
          )
        }
      />
      <AddAddressesSheet
        isOpen={isSheetOpen}
        text={addressText}
        existingRules={ipRules}
        onTextChange={onAddressTextChange}
        onAdd={addRules}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
