import { StyleSheet } from "react-native"

export const styles = StyleSheet.create({ skeleton: { paddingHorizontal: 0 } })
