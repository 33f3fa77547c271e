import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "components/Avatar/Avatar"
import { Card } from "components/Card/Card"
import { IconButton } from "components/IconButton/IconButton"
import { Quote } from "components/Quote/Quote"
import { Text } from "components/Text/Text"
import type { SharedInsight } from "services/api"
import { formatTimeAgo } from "utils/formatDate"

import { styles } from "../styles"

type InsightCardProps = { insight: SharedInsight; onDelete?: () => void }

export function InsightCard({ insight, onDelete }: InsightCardProps) {
  const { t } = useTranslation()

  return (
    <Card style={styles.insight}>
      <View style={styles.author}>
        <Avatar name={insight.authorName} size={30} tone="accent" />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.authorName}>
          {insight.authorName}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTimeAgo(insight.createdAt)}
        </Text>
        {onDelete && (
          <IconButton
            icon={Trash}
            iconSize={16}
            color="textMuted"
            label={t("team.feed.delete")}
            style={styles.deleteButton}
            onPress={onDelete}
          />
        )}
      </View>
      <Text>{insight.note}</Text>
      {insight.excerpt && <Quote {...insight.excerpt} />}
    </Card>
  )
}
