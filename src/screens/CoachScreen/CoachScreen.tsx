import History from "lucide-react-native/icons/history"
import SquarePen from "lucide-react-native/icons/square-pen"
import Target from "lucide-react-native/icons/target"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "components/Chip/Chip"
import { CoachChat } from "components/CoachChat/CoachChat"
import { useCoachChat } from "components/CoachChat/useCoachChat"
import { IconButton } from "components/IconButton/IconButton"
import { Screen } from "components/Screen/Screen"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { TabHeader } from "components/TabHeader/TabHeader"
import type { TabScreenProps } from "navigation/routes"
import type { CoachMode } from "services/api"

import { DrillCard } from "./components/DrillCard"
import { styles } from "./styles"

const modes: CoachMode[] = ["coach", "memory"]

export function CoachScreen({ navigation }: TabScreenProps<"Coach">) {
  const { t } = useTranslation()
  const [mode, setMode] = useState<CoachMode>("coach")
  // Each mode keeps its conversation and draft while the other is shown.
  const chats = {
    coach: useCoachChat({ mode: "coach" }),
    memory: useCoachChat({ mode: "memory" }),
  }
  const chat = chats[mode]
  const openDrill = () => navigation.navigate("ObjectionDrill")

  const actions = (
    <>
      {chat.turns.length > 0 && (
        <IconButton
          variant="surface"
          icon={SquarePen}
          label={t("coach.newThread")}
          isDisabled={chat.isAnswering}
          onPress={chat.startNewThread}
        />
      )}
      <IconButton
        variant="surface"
        icon={History}
        label={t("coach.history.open")}
        onPress={() => navigation.navigate("CoachHistory")}
      />
    </>
  )

  return (
    <Screen header={<TabHeader title={t("coach.title")} actions={actions} />}>
      <SegmentedControl
        options={modes.map((value) => ({
          value,
          label: t(`coach.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
        style={styles.modes}
      />
      <CoachChat
        key={mode}
        chat={chat}
        topic={mode}
        emptyFooter={mode === "coach" && <DrillCard onPress={openDrill} />}
        leadingChip={
          mode === "coach" && (
            <Chip
              icon={Target}
              label={t("coach.drill.title")}
              onPress={openDrill}
            />
          )
        }
      />
    </Screen>
  )
}
