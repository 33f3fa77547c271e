import { TrueSheet } from "@lodev09/react-native-true-sheet"
import {
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from "react"
import { ScrollView, View } from "react-native"

import { Text } from "components/Text/Text"
import { colors, fontScaleLimits, radii } from "styles/theme"

import { styles } from "./styles"

export type SheetProps = {
  isOpen: boolean
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void
  /** Called after the dismissal animation, when another sheet or screen can be presented. */
  onClosed?: () => void
  title: string
  /** The ref of the caller's own list. With it, the sheet is tall and adds no scrolling or gutters. */
  listRef?: ComponentProps<typeof TrueSheet>["scrollableRef"]
  children: ReactNode
}

type SheetContentProps = Pick<
  SheetProps,
  "isOpen" | "title" | "listRef" | "children"
> & { scrollRef: RefObject<ScrollView | null> }

function SheetContent({
  title,
  listRef,
  scrollRef,
  children,
}: SheetContentProps) {
  const heading = (
    <Text
      role="heading"
      variant="subtitle"
      maxFontSizeMultiplier={fontScaleLimits.heading}
      style={styles.title}
    >
      {title}
    </Text>
  )

  return listRef ? (
    <View style={styles.filling}>
      <View style={styles.header}>{heading}</View>
      {children}
    </View>
  ) : (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.header, styles.content]}
    >
      {heading}
      {children}
    </ScrollView>
  )
}

// A closing sheet keeps its last content, although the caller has already cleared the state behind it.
const RetainedSheetContent = memo(SheetContent, (_, next) => !next.isOpen)

/** A bottom sheet that is as tall as its content. Its children are mounted only while it is visible. */
export function Sheet({ onClose, onClosed, ...content }: SheetProps) {
  const { isOpen, title, listRef } = content
  const sheetRef = useRef<TrueSheet>(null)
  const scrollRef = useRef<ScrollView>(null)
  const [isVisible, setIsVisible] = useState(isOpen)
  if (isOpen && !isVisible) setIsVisible(true)

  useEffect(() => {
    if (!isOpen) sheetRef.current?.dismiss().then(() => setIsVisible(false))
  }, [isOpen])

  const notifyClosed = useEffectEvent(() => onClosed?.())
  useEffect(() => (isVisible ? () => notifyClosed() : undefined), [isVisible])

  function handleDismiss() {
    setIsVisible(false)
    if (isOpen) onClose()
  }

  if (!isVisible) return null

  return (
    <TrueSheet
      ref={sheetRef}
      initialDetentIndex={0}
      detents={[listRef ? 0.9 : "auto"]}
      scrollableRef={listRef ?? scrollRef}
      cornerRadius={radii.sheet}
      backgroundColor={colors.background}
      accessibilityOptions={{ paneTitle: title }}
      onDidDismiss={handleDismiss}
      style={listRef && styles.filling}
    >
      <RetainedSheetContent {...content} scrollRef={scrollRef} />
    </TrueSheet>
  )
}
