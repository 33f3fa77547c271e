// The entry point of the browser preview.
import { createRoot } from "react-dom/client"
import { App } from "App"
import { navigationRef } from "navigation/navigationRef"
import { createPreviewServices } from "./createPreviewServices"
import { setFontScale } from "./setFontScale"
import { waitUntilIdle } from "./waitUntilIdle"

// Phones get the fonts from their native projects, by PostScript name.
const fontUrls = import.meta.glob<string>("../src/assets/fonts/*.ttf", {
  eager: true,
  query: "?url",
  import: "default",
})

async function loadFont([path, url]: [string, string]) {
  const postScriptName = path.replace(/^.*\/|\.ttf$/g, "")
  document.fonts.add(await new FontFace(postScriptName, `url(${url})`).load())
}

await Promise.all(Object.entries(fontUrls).map(loadFont))

// The Playwright flows open and capture screens through these.
Object.assign(window, { navigationRef, setFontScale, waitUntilIdle })

createRoot(document.getElementById("root")!).render(
  <App services={createPreviewServices(import.meta.env.API_URL)} />
)
