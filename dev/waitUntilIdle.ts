const requiredIdleFrameCount = 5

/** Resolves when the document has stopped changing. CSS transitions skip to their end. */
export async function waitUntilIdle() {
  let idleFrameCount = 0
  const observer = new MutationObserver(() => (idleFrameCount = 0))
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  })
  while (idleFrameCount < requiredIdleFrameCount) {
    document.getAnimations().forEach((animation) => animation.finish())
    await new Promise(requestAnimationFrame)
    idleFrameCount += 1
  }
  observer.disconnect()
}
