import "@shopify/flash-list/jestSetup"
import { setUpTests } from "react-native-reanimated"

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
)
jest.mock("@lodev09/react-native-true-sheet", () =>
  require("@lodev09/react-native-true-sheet/mock")
)

setUpTests()
