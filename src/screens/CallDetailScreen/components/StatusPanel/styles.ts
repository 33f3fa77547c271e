import { StyleSheet } from "react-native"

export const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
})
