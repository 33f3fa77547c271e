import { AppRegistry } from "react-native"
import { App } from "./src/App"
import { createNativeServices } from "./src/services/device/createNativeServices"
import { name as appName } from "./app.json"

// Babel inlines API_URL when the bundle is built.
const apiUrl = process.env.API_URL
if (!apiUrl) {
  throw new Error("API_URL was not set when this bundle was built")
}

const services = createNativeServices(apiUrl)

function Root() {
  return <App services={services} />
}

AppRegistry.registerComponent(appName, () => Root)
