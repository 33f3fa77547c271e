import { useNavigation } from "@react-navigation/native"
import Megaphone from "lucide-react-native/icons/megaphone"
import MessageSquareQuote from "lucide-react-native/icons/message-square-quote"
import NotebookText from "lucide-react-native/icons/notebook-text"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { BriefSheet } from "components/BriefSheet/BriefSheet"
import { ConfirmRequestSheet } from "components/ConfirmRequestSheet/ConfirmRequestSheet"
import { useDiscardRecordingMutation, type Call } from "services/api"
import { useCallController } from "services/call/CallControllerContext"

import { usePlayNotice } from "../usePlayNotice"

type MoreSheetsProps = { call: Call; isOpen: boolean; onClose(): void }

/** The More menu, and the sheets that it leads to. */
export function MoreSheets({ call, ...menu }: MoreSheetsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const callController = useCallController()
  const { playNotice } = usePlayNotice(call.id)
  const [sendDiscard] = useDiscardRecordingMutation()
  const [openSheet, setOpenSheet] = useState<"brief" | "discard">()
  const closeSheet = () => setOpenSheet(undefined)
  const contactId = call.contact?.id
  const isRecording = call.recordingState === "recording"

  const discardRecording = () =>
    sendDiscard({ callId: call.id })
      .unwrap()
      .finally(() => callController.refreshCall())

  const getTexts = (
    name: "brief" | "objections" | "replayNotice" | "discard"
  ) => ({
    label: t(`activeCall.menu.${name}`),
    description: t(`activeCall.menu.${name}Description`),
  })

  const actions = [
    !!contactId && {
      ...getTexts("brief"),
      icon: NotebookText,
      onPress: () => setOpenSheet("brief"),
    },
    {
      ...getTexts("objections"),
      icon: MessageSquareQuote,
      onPress: () => navigation.navigate("ObjectionDrill", { contactId }),
    },
    isRecording && {
      ...getTexts("replayNotice"),
      icon: Megaphone,
      onPress: playNotice,
    },
    (isRecording || call.recordingState === "notice_playing") && {
      ...getTexts("discard"),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenSheet("discard"),
    },
  ]

  return (
    <>
      <ActionSheet
        {...menu}
        title={t("activeCall.menu.title")}
        actions={actions}
      />
      {contactId && (
        <BriefSheet
          contactId={contactId}
          isOpen={openSheet === "brief"}
          onClose={closeSheet}
        />
      )}
      <ConfirmRequestSheet
        isOpen={openSheet === "discard"}
        onClose={closeSheet}

        title={t("activeCall.discard.title")}
        message={t("activeCall.discard.message")}
        confirmLabel={t("activeCall.discard.confirm")}
        cancelLabel={t("activeCall.discard.cancel")}
        sendRequest={discardRecording}
      />
    </>
  )
}
