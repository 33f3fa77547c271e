import type { RootStackParamList, TabParamList } from "navigation/routes"

/** The parameters of every screen and tab that a test can open. */
export type ParamList = RootStackParamList & TabParamList

export const tabNames = ["Calls", "Keypad", "Insights", "Coach", "Team"]
