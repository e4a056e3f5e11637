import { RadioRows, Sheet, Text } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'

/** The sheet is not virtualised, and a hosted service can list hundreds of models. */
const MAX_VISIBLE_COUNT = 50

interface ModelSheetProps {
  /** The sheet is open while this is set. */
  models: readonly string[] | undefined
  value: string
  onChange(model: string): void
  onClose(): void
}

export function ModelSheet({ models, value, onChange, onClose }: ModelSheetProps): ReactNode {
  const { t } = useLingui()
  const isMatch = (model: string): boolean => model.toLowerCase().includes(value.trim().toLowerCase())
  const allModels = models ?? []
  const orderedModels = [...allModels.filter(isMatch), ...allModels.filter((model) => !isMatch(model))]
  const options = orderedModels.slice(0, MAX_VISIBLE_COUNT).map((model) => ({ value: model, label: model }))
  const modelCount = allModels.length

  return (
    <Sheet title={t`Choose a model`} isOpen={models !== undefined} onClose={onClose}>
      <RadioRows label={t`Models on the server`} options={options} value={value} onChange={onChange} />
      {modelCount > MAX_VISIBLE_COUNT && (
        <Text variant="caption">
          {t`Showing ${MAX_VISIBLE_COUNT} of ${modelCount}. Type part of a name in the Model field to list it first.`}
        </Text>
      )}
    </Sheet>
  )
}
