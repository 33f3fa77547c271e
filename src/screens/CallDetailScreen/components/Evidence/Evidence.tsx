import type { ReactNode } from "react"
import { View } from "react-native"

import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { TimestampChip } from "components/TimestampChip/TimestampChip"

import { styles } from "./styles"

type EvidenceSectionProps = {
  label: string
  emptyText: string
  children: ReactNode[]
}

export function EvidenceSection({
  label,
  emptyText,
  children,
}: EvidenceSectionProps) {
  return (
    <>
      <SectionLabel label={label} />
      <View style={styles.rows}>
        {children.length > 0 ? (
          children
        ) : (
          <Text color="textMuted">{emptyText}</Text>
        )}
      </View>
    </>
  )
}

type EvidenceRowProps = {
  startMs: number
  onOpenTimestamp: (startMs: number) => void
  children: ReactNode
}

/** A statement about the call, next to the timestamp that supports it. */
export function EvidenceRow({
  startMs,
  onOpenTimestamp,
  children,
}: EvidenceRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.statement}>{children}</View>
      <TimestampChip
        startMs={startMs}
        onPress={() => onOpenTimestamp(startMs)}
      />
    </View>
  )
}
