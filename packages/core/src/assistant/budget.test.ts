import { applyMonthlyReset, checkBudget } from './budget'

// Estimated at 100 tokens.
const MESSAGES = [{ role: 'user', content: 'x'.repeat(288) }]

test.each([
  [1000, { status: 'overBudget', estimatedTokens: 132, remainingTokens: 0 }],
  [1200, { status: 'overBudget', estimatedTokens: 132, remainingTokens: 0 }],
  [869, { status: 'overBudget', estimatedTokens: 132, remainingTokens: 131 }],
  [868, { status: 'allowed', maxTokens: 32 }],
  [500, { status: 'allowed', maxTokens: 400 }],
])('with %i of 1,000 tokens used, the check gives %j', (tokensUsed, expectedResult) => {
  expect(checkBudget({ tokenBudget: 1000, tokensUsed }, MESSAGES)).toEqual(expectedResult)
})

describe('applyMonthlyReset', () => {
  const budget = { tokenBudget: 1000, tokensUsed: 990, budgetResetDay: new Date(2027, 1, 1).getTime() }

  test('keeps the usage until the end of the month', () => {
    expect(applyMonthlyReset(budget, new Date(2027, 0, 31, 23, 59).getTime())).toEqual(budget)
  })

  test('clears the usage on the first of the month', () => {
    expect(applyMonthlyReset(budget, new Date(2027, 1, 1).getTime())).toEqual({
      tokenBudget: 1000,
      tokensUsed: 0,
      budgetResetDay: new Date(2027, 2, 1).getTime(),
    })
  })

  test('keeps the usage when the clock is set back', () => {
    expect(applyMonthlyReset(budget, new Date(2026, 5, 9).getTime()).tokensUsed).toBe(990)
  })
})
