import { expect, type Page, test } from '@playwright/test'

import { LANGUAGE } from './locale'
import { Preview } from './Preview'
import { installTextScaling, setFontScale } from './scaleText'

const LANGUAGE_SUFFIX = LANGUAGE === 'en' ? '' : `-${LANGUAGE}`
const SETTLE_TIME_MS = 200

const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light', fontScale: 1 },
  dark: { width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  narrow: { width: 320, height: 640, colorScheme: 'dark', fontScale: 1 },
  tablet: { width: 820, height: 1180, colorScheme: 'light', fontScale: 1 },
  'large-text': { width: 390, height: 844, colorScheme: 'light', fontScale: 2 },
} as const

const variantNames = (process.env.SCREENSHOT_VARIANTS ?? 'light,narrow').split(
  ',',
) as (keyof typeof VARIANTS)[]

/** Returns the visible texts that leave the screen sideways, outside a horizontal scroller. */
const findOverflowingTexts = (page: Page) =>
  page.evaluate(() => {
    const isInScroller = (element: Element | null): boolean =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement))
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect()
        return (
          width > 0 &&
          (left < -1 || right > innerWidth + 1) &&
          !element.closest('[aria-hidden="true"]') &&
          !isInScroller(element)
        )
      })
      .map((element) => element.textContent)
  })

const collectErrors = (page: Page) => {
  const errors: string[] = []
  page.on('pageerror', (error) => errors.push(error.message))
  page.on('console', (message) => {
    // Chromium logs every refused request, and the error states cause those on purpose.
    if (
      message.type() === 'error' &&
      !/^Failed to load resource|ERR_INTERNET_DISCONNECTED$/.test(message.text())
    ) {
      errors.push(message.text())
    }
  })
  return errors
}

/**
 * Declares a test that saves var/screenshots/<variant>/<name>.png, and fails on a console error or
 * horizontal overflow. It waits for loading to end, unless `name` ends in `-loading`.
 */
export const captureScreen = (name: string, showScreen: (preview: Preview) => Promise<void>) =>
  test(name, async ({ page }) => {
    const errors = collectErrors(page)
    await showScreen(new Preview(page)).finally(() => expect(errors).toEqual([]))
    await page.waitForTimeout(SETTLE_TIME_MS)
    if (!name.endsWith('-loading')) {
      await expect(page.locator('[aria-busy="true"]:not([aria-hidden="true"] *)')).toHaveCount(0)
    }
    await installTextScaling(page)
    for (const variantName of variantNames) {
      const { colorScheme, fontScale, ...viewport } = VARIANTS[variantName]
      await page.emulateMedia({ colorScheme })
      await page.setViewportSize(viewport)
      await setFontScale(page, fontScale)
      await page.waitForTimeout(SETTLE_TIME_MS)
      await page.screenshot({ path: `var/screenshots/${variantName}${LANGUAGE_SUFFIX}/${name}.png` })
      await expect.poll(() => findOverflowingTexts(page)).toEqual([])
    }
    expect(errors).toEqual([])
  })
