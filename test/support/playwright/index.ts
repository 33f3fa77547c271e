import { test as baseTest, expect } from "@playwright/test"

import { PreviewApp } from "./previewApp"

export { expect }
export { createAccount, createEmail, type Account } from "./account"
export { captureScreen } from "./captureScreen"
export * from "./controls"
export * from "./dialing"
export type { PreviewApp }
export { scriptNumbers } from "./scriptNumbers"

export const test = baseTest.extend<{ app: PreviewApp }>({
  // Playwright reads a fixture's dependencies from this pattern.
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),
  app: [
    async ({ page }, provide) => {
      const app = new PreviewApp(page)
      await provide(app)
      expect(app.getUnexpectedErrors(), "console errors").toEqual([])
    },
    { auto: true },
  ],
})
