// Emulates a phone's text size setting, which React Native Web does not have.
import { Dimensions, type TextProps } from "react-native"

import { waitUntilIdle } from "./waitUntilIdle"

type Fiber = {
  return: Fiber | null
  memoizedProps?: TextProps | null
}

const styleSheet = new CSSStyleSheet()
document.adoptedStyleSheets.push(styleSheet)

let currentFontScale = 1
// This listener precedes those of `useWindowDimensions`, which get the same object.
Dimensions.addEventListener("change", (dimensions) => {
  dimensions.window.fontScale = currentFontScale
})

/** Reads the nearest scaling props from React's tree, because the DOM does not get them. */
function getFontScaleLimit(element: Element) {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith("__reactFiber")
  )?.[1]
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {}
    if (allowFontScaling === false) return 1
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier
  }
  return Infinity
}

function buildRule(element: HTMLElement, index: number) {
  const scale = Math.min(currentFontScale, getFontScaleLimit(element))
  const { fontSize, lineHeight } = getComputedStyle(element)
  element.dataset.textIndex = String(index)
  return `[data-text-index="${index}"] {
    font-size: calc(${fontSize} * ${scale}) !important;
    line-height: calc(${lineHeight} * ${scale}) !important;
  }`
}

/** Scales the text that is mounted now. Text that mounts later keeps its size. */
export async function setFontScale(fontScale: number) {
  currentFontScale = fontScale
  styleSheet.replaceSync("")
  window.visualViewport?.dispatchEvent(new Event("resize"))
  if (fontScale === 1) return

  await waitUntilIdle()
  for (const element of document.querySelectorAll("[data-text-index]")) {
    element.removeAttribute("data-text-index")
  }
  const elements = document.querySelectorAll<HTMLElement>(
    "[dir=auto], [dir=auto] span, input, textarea"
  )
  styleSheet.replaceSync(Array.from(elements, buildRule).join("\n"))
}
