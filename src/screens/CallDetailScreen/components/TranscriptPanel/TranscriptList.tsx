import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { useReducedMotion } from "react-native-reanimated"

import { Button } from "components/Button/Button"
import type { Call, TranscriptSegment } from "services/api"
import { getFirstName } from "utils/formatName"

import { FindBar } from "./FindBar"
import { SegmentMenu } from "./SegmentMenu"
import { GapRow, SegmentRow } from "./TranscriptRows"
import { styles } from "./styles"
import {
  buildSearchPattern,
  findMatchingIndexes,
  isSegment,
  type TranscriptItem,
} from "./transcriptItems"

/** Where a followed row sits in the viewport, from 0 (top) to 1. */
const followViewPosition = 0.2

type TranscriptListProps = {
  call: Call
  items: TranscriptItem[]
  /** The item under the playhead, or -1. */
  activeIndex: number
  onSelectSegment: (startMs: number) => void
}

export const TranscriptList = memo(function List({
  call,
  items,
  activeIndex,
  onSelectSegment,
}: TranscriptListProps) {
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  const listRef = useRef<FlashListRef<TranscriptItem>>(null)
  const [initialIndex] = useState(Math.max(activeIndex, 0))
  const [isLaidOut, setIsLaidOut] = useState(false)
  const [isFollowing, setIsFollowing] = useState(true)
  const [search, setSearch] = useState({ text: "", matchIndex: 0 })
  const [menuSegment, setMenuSegment] = useState<TranscriptSegment>()

  const pattern = useMemo(() => buildSearchPattern(search.text), [search.text])
  const matches = useMemo(
    () => findMatchingIndexes(items, pattern),
    [items, pattern]
  )
  const matchedIndex = matches[search.matchIndex] ?? -1
  const followedIndex = isFollowing ? activeIndex : -1
  const scrollIndex = pattern ? matchedIndex : followedIndex

  useEffect(() => {
    if (!isLaidOut || scrollIndex < 0) return
    void listRef.current?.scrollToIndex({
      index: scrollIndex,
      viewPosition: followViewPosition,
      animated: !isMotionReduced,
    })
  }, [isLaidOut, isMotionReduced, scrollIndex])

  const selectSegment = useCallback(
    (startMs: number) => {
      setIsFollowing(true)
      onSelectSegment(startMs)
    },
    [onSelectSegment]
  )

  const speakerNames = {
    rep: t("common.you"),
    contact: call.contact
      ? getFirstName(call.contact.name)
      : t("callDetail.transcript.contact"),
  }

  function renderItem({ item, index }: ListRenderItemInfo<TranscriptItem>) {
    return isSegment(item) ? (
      <SegmentRow
        segment={item}
        speakerName={speakerNames[item.speaker]}
        isActive={index === activeIndex}
        isCurrentMatch={index === matchedIndex}
        pattern={pattern}
        onSelect={selectSegment}
        onOpenMenu={setMenuSegment}
      />
    ) : (
      <GapRow gap={item} />
    )
  }

  return (
    <>
      <FindBar
        search={search}
        matchCount={matches.length}
        onChange={setSearch}
      />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) =>
          isSegment(item) ? item.id : String(item.startMs)
        }
        getItemType={(item) => (isSegment(item) ? "segment" : "gap")}
        initialScrollIndex={initialIndex || undefined}
        onLoad={() => setIsLaidOut(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
      {!isFollowing && !pattern && activeIndex >= 0 && (
        <Button
          size="small"
          icon={LocateFixed}
          label={t("callDetail.transcript.follow")}
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
      <SegmentMenu
        call={call}
        segment={menuSegment}
        speakerName={speakerNames[menuSegment?.speaker ?? "rep"]}
        onClose={() => setMenuSegment(undefined)}
      />
    </>
  )
})
