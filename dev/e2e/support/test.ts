import { once } from 'node:events'
import { createServer } from 'node:http'
import path from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import { test as base, expect } from '@playwright/test'
import sirv from 'sirv'
import { findOverflowingText, findSmallTargets, resetUnscrollableBoxes } from './layoutChecks'

const ROOT_DIRECTORY = path.join(__dirname, '../../..')
/** Longer than a sheet's or a toast's entrance and a few of the fake cloud's round trips. */
const SETTLE_TIME_MS = 500

function createAppDriver(page, origin, projectName) {
  /** The fake cloud's state does not survive this page load. */
  async function open(url = '/') {
    await page.goto(origin + url)
    await page.addStyleTag({ content: '#developer-panel { display: none }' })
  }

  /** Presses the control named `name`. While a sheet is open, only its controls are considered. */
  async function press(name, role = 'button') {
    const options = { name, exact: typeof name === 'string' }
    const inSheet = page.getByRole('dialog').getByRole(role, options)
    const control = page.getByRole(role, options).filter({ visible: true })
    await control.first().waitFor()
    await ((await inSheet.count()) > 0 ? inSheet : control).last().click()
  }

  const getText = (text) =>
    page
      .getByText(text, { exact: typeof text === 'string' })
      .filter({ visible: true })
      .first()
  const getField = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last()

  return {
    open,
    press,
    getText,
    getField,
    pressRow: (text) => getText(text).click(),
    typeText: (label, text) => getField(label).fill(text),
    selectOption: (label, optionLabel) => getField(label).selectOption({ label: optionLabel }),

    /** Signs in with a test login and then, when `url` is given, opens it. */
    async signIn(url = '/', loginLabel = 'Full account') {
      await open('/sign-in')
      await press('Continue')
      await press(loginLabel)
      await expect(page.getByRole('tab', { name: 'Vaults' })).toBeVisible()
      if (url !== '/') await open(url)
    },

    /** Runs `script` in the page with the preview environment: `{ clouds, logins, device }`. */
    async controlFakes(script, argument) {
      return (await page.evaluateHandle('globalThis.keystowPreview')).evaluate(script, argument)
    },

    /** Saves `screenshots/{viewport}-{theme}/{name}.png`. In the accessibility project, runs axe and measures the targets instead. */
    async capture(name) {
      await page.waitForTimeout(SETTLE_TIME_MS)
      await resetUnscrollableBoxes(page)
      expect.soft(await findOverflowingText(page), name).toEqual([])
      if (projectName.startsWith('screenshots-')) {
        await page.screenshot({ path: path.join(ROOT_DIRECTORY, projectName.replace('-', '/'), `${name}.png`) })
        return
      }
      const { violations } = await new AxeBuilder({ page }).analyze()
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`)
        )
      expect.soft([...seriousViolations, ...(await findSmallTargets(page))], name).toEqual([])
    },
  }
}

export const test = base.extend({
  origin: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/preview/dist'), { single: true }))
      await once(server.listen(0, '127.0.0.1'), 'listening')
      await provide(`http://127.0.0.1:${server.address().port}`)
      server.close()
    },
    { scope: 'worker' },
  ],

  fontScale: [1, { option: true }],

  app: async ({ page, origin, fontScale }, provide, testInfo) => {
    await page.addInitScript((scale) => sessionStorage.setItem('fontScale', scale), fontScale)
    const pageErrors = []
    page.on('pageerror', (error) => pageErrors.push(error.stack))
    page.on('console', (message) => message.type() === 'error' && pageErrors.push(message.text()))
    await provide(createAppDriver(page, origin, testInfo.project.name))
    expect(pageErrors).toEqual([])
  },
})

export { expect }
