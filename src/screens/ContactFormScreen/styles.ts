import { StyleSheet } from "react-native"

export const styles = StyleSheet.create({
  notes: { minHeight: 72 },
})
