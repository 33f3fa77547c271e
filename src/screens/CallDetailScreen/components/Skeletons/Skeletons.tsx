import { View } from "react-native"

import { Skeleton, SkeletonBlock } from "components/Skeleton/Skeleton"
import { radii } from "styles/theme"

import { ringSize } from "../CallOverview/styles"
import { styles } from "./styles"

export function ParagraphSkeletonBlocks() {
  return (
    <View style={styles.paragraph}>
      <SkeletonBlock />
      <SkeletonBlock width="72%" />
    </View>
  )
}

function SectionSkeletonBlocks() {
  return [0, 1, 2, 3].map((index) => (
    <View key={index} style={styles.paragraph}>
      <SkeletonBlock width="28%" height={10} />
      <ParagraphSkeletonBlocks />
    </View>
  ))
}

export function PanelSkeleton() {
  return (
    <Skeleton style={styles.panel}>
      <SectionSkeletonBlocks />
    </Skeleton>
  )
}

export function CallDetailSkeleton() {
  return (
    <Skeleton style={styles.panel}>
      <View style={styles.overview}>
        <SkeletonBlock
          width={ringSize}
          height={ringSize}
          radius={radii.round}
        />
        <View style={[styles.paragraph, styles.filling]}>
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock width="45%" height={10} />
        </View>
      </View>
      <SkeletonBlock height={84} radius={radii.card} />
      <SectionSkeletonBlocks />
    </Skeleton>
  )
}
