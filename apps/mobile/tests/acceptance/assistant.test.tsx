import { screen } from '@testing-library/react-native'
import { PROVIDER_NAMES, renderAssistant, sendQuestion } from '../support/assistant'

test.each(PROVIDER_NAMES)('10. with 990 of 1,000 tokens used, %s refuses a question', async (providerName) => {
  const { getModelRequests } = await renderAssistant(providerName, { settings: { tokenBudget: 1000, tokensUsed: 990 } })

  await sendQuestion('What is disabled?')

  expect(await screen.findByText('This would go over your token budget')).toBeOnTheScreen()
  expect(screen.getByText('990 of 1,000 tokens')).toBeOnTheScreen()
  expect(getModelRequests()).toEqual([])
})
