import { expect, test } from '../support/test'

const FRAME_COUNT = 60

/** Runs `act`, and returns each distinct on-screen position that `selector` takes in its first frames. */
async function recordPositions(page, selector, act) {
  const recording = page.evaluate(
    async ({ selector, frameCount }) => {
      const positions = []
      while (positions.length < frameCount) {
        await new Promise(requestAnimationFrame)
        const bounds = [...document.querySelectorAll(selector)].at(-1)?.getBoundingClientRect()
        if (bounds?.height && bounds.top < window.innerHeight) positions.push(`${bounds.x},${bounds.y}`)
      }
      return [...new Set(positions)]
    },
    { selector, frameCount: FRAME_COUNT }
  )
  await act()
  return recording
}

test.use({ reducedMotion: 'reduce' })

test('with reduced motion, a sheet appears without sliding', async ({ app, page }) => {
  await app.signIn('/vaults/kv-payments-prod/secrets/smtp-password')
  await expect(app.getText('Hidden')).toBeVisible()

  expect(await recordPositions(page, '[role=dialog]', () => app.press('More actions'))).toHaveLength(1)
})

test("with reduced motion, a wizard's next step appears without sliding", async ({ app, page }) => {
  await app.signIn('/vaults/kv-payments-prod/new-certificate')
  await expect(app.getText('Step 1 of 5')).toBeVisible()

  expect(await recordPositions(page, 'input[aria-label=Name]', () => app.press('Continue'))).toHaveLength(1)
})
