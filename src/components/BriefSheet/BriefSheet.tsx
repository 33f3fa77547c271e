import { useNavigation } from "@react-navigation/native"
import NotebookText from "lucide-react-native/icons/notebook-text"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { Sheet } from "components/Sheet/Sheet"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { useGetBriefQuery, type BriefItem } from "services/api"

import { BriefContent } from "./components/BriefContent"
import { styles } from "./styles"

type BriefSheetProps = {
  contactId: string
  isOpen: boolean
  onClose: () => void
}

/** The pre-call brief. It loads while closed, so keep it mounted for it to open at once. */
export function BriefSheet({ contactId, isOpen, onClose }: BriefSheetProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useGetBriefQuery({ contactId })
  const scrollRef = useRef<ScrollView>(null)
  const [selectedItem, setSelectedItem] = useState<BriefItem>()

  function selectItem(item: BriefItem) {
    setSelectedItem(item)
    onClose()
  }

  function openSelectedItem() {
    if (!selectedItem) return
    const { callId, startMs } = selectedItem
    setSelectedItem(undefined)
    navigation.navigate("CallDetail", { callId, startMs })
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={openSelectedItem}
      title={t("profile.brief.title")}
      listRef={scrollRef}
    >
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <QueryView
          query={query}
          skeleton={
            <SkeletonRows
              rowCount={4}
              hasAvatar={false}
              style={styles.skeleton}
            />
          }
          isEmpty={(brief) => !brief.lastCall}
          empty={
            <EmptyState
              icon={NotebookText}
              title={t("profile.brief.emptyTitle")}
              message={t("profile.brief.emptyMessage")}
              isCompact
            />
          }
          isCompact
        >
          {(brief) => <BriefContent brief={brief} onSelectItem={selectItem} />}
        </QueryView>
      </ScrollView>
    </Sheet>
  )
}
