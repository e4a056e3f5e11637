import { existsSync } from 'node:fs'
import path from 'node:path'
import { defineConfig } from '@playwright/test'

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter)
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.')
  return executablePath
}

const PHONE = { width: 390, height: 844 }
const TABLET = { width: 1180, height: 820 }

const SCREENSHOT_VIEWPORTS = {
  phone: PHONE,
  'small-phone': { width: 360, height: 740 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': TABLET,
}

const screenshotProjects = Object.entries(SCREENSHOT_VIEWPORTS).flatMap(([name, viewport]) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `screenshots-${name}-${colorScheme}`,
    testDir: './screens',
    use: { viewport, colorScheme },
  }))
)

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  // A click can miss a control that moves at that moment. The report still lists a test that needed its retry.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  outputDir: '../../test-results',
  use: {
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: './jobs', use: { viewport: PHONE } },
    { name: 'e2e-tablet', testDir: './jobs', use: { viewport: TABLET } },
    // Visits every screen and state like the screenshot projects, and runs axe in place of the capture.
    { name: 'accessibility', testDir: './screens', use: { viewport: PHONE } },
    ...screenshotProjects,
    { name: 'screenshots-large-text', testDir: './screens', use: { viewport: PHONE, fontScale: 2 } },
  ],
})
