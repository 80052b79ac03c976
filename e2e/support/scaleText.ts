import type { Page } from '@playwright/test'
import type { TextProps } from 'react-native'

interface Fiber {
  memoizedProps: TextProps | null
  return: Fiber | null
}

/**
 * Sizes text as a phone does at the font scale in `data-font-scale`, after every render and resize. React Native
 * for Web drops `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, so they are read from React.
 */
export const installTextScaling = (page: Page) =>
  page.evaluate(() => {
    const getProp = <Name extends keyof TextProps>(element: Element, name: Name) => {
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
      while (fiber && fiber.memoizedProps?.[name] === undefined) {
        fiber = fiber.return
      }
      return fiber?.memoizedProps?.[name]
    }

    const getMultiplier = (element: Element) => {
      const fontScale = Number(document.documentElement.dataset.fontScale ?? 1)
      const maxMultiplier = getProp(element, 'maxFontSizeMultiplier') || Infinity
      return getProp(element, 'allowFontScaling') === false ? 1 : Math.min(fontScale, maxMultiplier)
    }

    // A finished animation overrides a style without changing the attributes that React owns.
    const overrides: Animation[] = []
    const overrideStyle = (element: Element, style: Keyframe) =>
      overrides.push(element.animate([style], { fill: 'forwards' }))

    const shrinkToFit = (element: Element) => {
      let fontSize = parseFloat(getComputedStyle(element).fontSize)
      const minFontSize = fontSize * (getProp(element, 'minimumFontScale') ?? 0.25)
      const content = document.createRange()
      content.selectNodeContents(element)
      const isClipped = () =>
        content.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.02
      while (isClipped() && fontSize > minFontSize) {
        fontSize -= 0.5
        overrideStyle(element, { fontSize: `${fontSize}px` })
      }
    }

    const scaleTexts = () => {
      overrides.splice(0).forEach((override) => override.cancel())
      const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')]
      const sizes = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        return { element, fontSize, lineHeight, multiplier: getMultiplier(element) }
      })
      for (const { element, fontSize, lineHeight, multiplier } of sizes.filter(
        (size) => size.multiplier !== 1,
      )) {
        overrideStyle(element, {
          fontSize: `calc(${fontSize} * ${multiplier})`,
          lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`,
        })
      }
      elements.filter((element) => getProp(element, 'adjustsFontSizeToFit')).forEach(shrinkToFit)
    }

    new MutationObserver(scaleTexts).observe(document.documentElement, {
      subtree: true,
      childList: true,
      attributeFilter: ['class', 'data-font-scale'],
    })
    addEventListener('resize', scaleTexts)
  })

/** Sets the font scale, and sends the resize event on which the app reads it. */
export const setFontScale = (page: Page, fontScale: number) =>
  page.evaluate((value) => {
    document.documentElement.dataset.fontScale = value
    visualViewport?.dispatchEvent(new Event('resize'))
  }, String(fontScale))
