import { useNavigation } from "@react-navigation/native"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import Search from "lucide-react-native/icons/search"
import Trash from "lucide-react-native/icons/trash-2"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { IconButton } from "components/IconButton/IconButton"
import { ListRow } from "components/ListRow/ListRow"
import { api, type CoachThread } from "services/api"
import { formatDayAndTime } from "utils/formatDate"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"

const modeIcons = { coach: MessageCircle, memory: Search }

type ThreadRowProps = {
  thread: CoachThread
  onDelete: (thread: CoachThread) => void
}

export function ThreadRow({ thread, onDelete }: ThreadRowProps) {
  const { id: threadId, title, mode, callId } = thread
  const { t } = useTranslation()
  const navigation = useNavigation()
  const prefetchThread = api.usePrefetch("getCoachThread")
  const kind = t(callId ? "coach.history.aboutCall" : `coach.modes.${mode}`)

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={joinDetails(kind, formatDayAndTime(thread.updatedAt))}
        leading={
          <View style={styles.icon}>
            <Icon glyph={callId ? Phone : modeIcons[mode]} color="accent" />
          </View>
        }
        hasDivider={false}
        onPressIn={() => prefetchThread({ threadId })}
        onPress={() => navigation.navigate("CoachThread", { threadId })}
        style={styles.link}
      />
      <IconButton
        icon={Trash}
        color="textMuted"
        label={t("coach.history.delete", { title })}
        onPress={() => onDelete(thread)}
      />
    </View>
  )
}
