import Trash from "lucide-react-native/icons/trash"
import { memo, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable"

import { CallRow } from "components/CallRow/CallRow"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { Call } from "services/api"
import { fontScaleLimits } from "styles/theme"

import { styles } from "../styles"

type SwipeableCallRowProps = { call: Call; onDelete: (call: Call) => void }

export const SwipeableCallRow = memo(function Row({
  call,
  onDelete,
}: SwipeableCallRowProps) {
  const { t } = useTranslation()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [swipedCallId, setSwipedCallId] = useState<string>()

  // FlashList recycles an open row for another call, which must start closed.
  useEffect(() => {
    if (swipedCallId === undefined || swipedCallId === call.id) return
    swipeableRef.current?.reset()
    setSwipedCallId(undefined)
  }, [call.id, swipedCallId])

  function requestDeletion() {
    swipeableRef.current?.close()
    onDelete(call)
  }

  // The button exists only during a swipe, so scrolling and screen readers skip it.
  function renderDeleteAction() {
    return (
      <View style={styles.deleteAction}>
        {swipedCallId === call.id && (
          <Touchable onPress={requestDeletion} style={styles.deleteButton}>
            <Icon glyph={Trash} color="textInverse" />
            <Text
              variant="tag"
              color="textInverse"
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {t("common.actions.delete")}
            </Text>
          </Touchable>
        )}
      </View>
    )
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setSwipedCallId(call.id)}
      onSwipeableClose={() => setSwipedCallId(undefined)}
      childrenContainerStyle={styles.row}
    >
      <CallRow call={call} isUnderDayHeader onDelete={requestDeletion} />
    </Swipeable>
  )
})
