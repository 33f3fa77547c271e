import { Skeleton, SkeletonBlock } from "components/Skeleton/Skeleton"
import { radii } from "styles/theme"

import { styles } from "../styles"

export function ChatSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock
        width="60%"
        height={40}
        radius={radii.bubble}
        style={styles.questionSkeleton}
      />
      <SkeletonBlock width="90%" height={80} radius={radii.bubble} />
      <SkeletonBlock width="90%" height={66} radius={radii.bubble} />
    </Skeleton>
  )
}
