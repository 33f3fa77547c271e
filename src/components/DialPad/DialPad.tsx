import { useState, type ReactNode } from "react"
import { View } from "react-native"

import { sizes, spacing } from "styles/theme"

import { DialKey } from "./DialKey"
import { styles } from "./styles"

type DialPadProps = {
  /** Receives `0`–`9`, `*`, `#`, or with `hasPlusKey` also `+`. */
  onKeyPress(key: string): void
  hasPlusKey?: boolean
  isDark?: boolean
  /** Returns the controls of the three cells under the keys. */
  renderControls(keySize: number): [ReactNode, ReactNode, ReactNode]
}

const keyRows = ["123", "456", "789", "*0#"]
const rowCount = keyRows.length + 1

/** Takes the height that its parent has left, and fits the keys to it. */
export function DialPad({ renderControls, ...keyProps }: DialPadProps) {
  const [rowHeight, setRowHeight] = useState(sizes.keypadKey + spacing.md)
  const keySize = Math.min(
    Math.max(Math.floor(rowHeight * 0.87), sizes.touchTarget),
    sizes.keypadKey
  )

  return (
    <View
      style={styles.pad}
      onLayout={({ nativeEvent: { layout } }) =>
        // A hidden tab reports no height.
        layout.height > 0 && setRowHeight(layout.height / rowCount)
      }
    >
      {keyRows.map((keys) => (
        <View key={keys} style={styles.row}>
          {[...keys].map((key) => (
            <View key={key} style={styles.cell}>
              <DialKey value={key} size={keySize} {...keyProps} />
            </View>
          ))}
        </View>
      ))}
      <View style={styles.row}>
        {renderControls(keySize).map((control, index) => (
          <View key={index} style={styles.cell}>
            {control}
          </View>
        ))}
      </View>
    </View>
  )
}
