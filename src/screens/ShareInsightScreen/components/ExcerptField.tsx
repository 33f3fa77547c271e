import QuoteIcon from "lucide-react-native/icons/quote"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"

import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { Quote } from "components/Quote/Quote"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { TranscriptSegment } from "services/api"
import { formatTimestamp } from "utils/formatDuration"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"

type ExcerptFieldProps = {
  segments: TranscriptSegment[]
  segmentId?: string
  onChange: (segmentId?: string) => void
}

export function ExcerptField({
  segments,
  segmentId,
  onChange,
}: ExcerptFieldProps) {
  const { t } = useTranslation()
  const listRef = useRef<FlatList<TranscriptSegment>>(null)
  const [isPicking, setIsPicking] = useState(false)
  const excerpt = segments.find(({ id }) => id === segmentId)

  function renderSegment({ item }: { item: TranscriptSegment }) {
    const isRep = item.speaker === "rep"
    function selectSegment() {
      onChange(item.id)
      setIsPicking(false)
    }
    return (
      <Touchable style={styles.segment} onPress={selectSegment}>
        <Text variant="captionStrong" color={isRep ? "accent" : "contactText"}>
          {joinDetails(
            t(isRep ? "common.you" : "team.share.contact"),
            formatTimestamp(item.startMs)
          )}
        </Text>
        <Text>{item.text}</Text>
      </Touchable>
    )
  }

  return (
    <>
      {excerpt ? (
        <Card>
          <Text variant="label" color="textMuted">
            {t("team.share.excerpt")}
          </Text>
          <Quote text={excerpt.text} speaker={excerpt.speaker} />
          <View style={styles.excerptActions}>
            <Button
              variant="link"
              label={t("team.share.changeExcerpt")}
              onPress={() => setIsPicking(true)}
            />
            <Button
              variant="link"
              label={t("team.share.removeExcerpt")}
              onPress={() => onChange(undefined)}
            />
          </View>
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon={QuoteIcon}
          label={t("team.share.addExcerpt")}
          onPress={() => setIsPicking(true)}
        />
      )}
      <Sheet
        isOpen={isPicking}
        title={t("team.share.pickTitle")}
        listRef={listRef}
        onClose={() => setIsPicking(false)}
      >
        <FlatList
          ref={listRef}
          data={segments}
          renderItem={renderSegment}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  )
}
