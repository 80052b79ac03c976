import { defineConfig } from '@playwright/test'
import { existsSync } from 'node:fs'
import path from 'node:path'

// The headless shell opens a page much faster than the full browser.
const BROWSER_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

const findChromium = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => BROWSER_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync)

export default defineConfig({
  testDir: 'screens',
  outputDir: '../var/playwright',
  globalSetup: './support/startPreview.js',
  tsconfig: '../tsconfig.json',
  fullyParallel: true,
  workers: 2,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: process.env.SCREENSHOT_LOCALE ?? 'en-GB',
    timezoneId: 'Europe/Dublin',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
})
