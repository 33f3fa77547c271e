import { View } from "react-native"

import { Skeleton, SkeletonBlock } from "components/Skeleton/Skeleton"
import { radii } from "styles/theme"

import { styles } from "./styles"

export function TrendsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={270} radius={radii.card} />
      <SkeletonBlock height={104} radius={radii.card} />
      <View style={styles.grid}>
        <SkeletonBlock
          width="auto"
          height={104}
          radius={radii.card}
          style={styles.metricCard}
        />
        <SkeletonBlock
          width="auto"
          height={104}
          radius={radii.card}
          style={styles.metricCard}
        />
      </View>
    </Skeleton>
  )
}
