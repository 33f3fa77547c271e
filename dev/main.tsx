// The entry point of the browser preview.
import { createRoot } from "react-dom/client"
import { App } from "App"
import { navigationRef } from "navigation/navigationRef"
import { createPreviewServices } from "./createPreviewServices"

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

// The Playwright flows open screens through this.
Object.assign(window, { navigationRef })

createRoot(document.getElementById("root")!).render(
  <App services={createPreviewServices(import.meta.env.API_URL)} />
)
