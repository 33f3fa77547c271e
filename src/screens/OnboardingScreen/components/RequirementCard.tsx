import type { ReactNode } from "react"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"

import { styles } from "../styles"

type RequirementCardProps = {
  icon: IconGlyph
  title: string
  message: string
  children: ReactNode
}

export function RequirementCard({
  icon,
  title,
  message,
  children,
}: RequirementCardProps) {
  return (
    <Card style={styles.requirement}>
      <View style={styles.requirementHeader}>
        <View style={styles.requirementIcon}>
          <Icon glyph={icon} color="accent" />
        </View>
        <Text role="heading" variant="heading" style={styles.filling}>
          {title}
        </Text>
      </View>
      <Text variant="small" color="textMuted">
        {message}
      </Text>
      {children}
    </Card>
  )
}
