import CircleCheck from "lucide-react-native/icons/circle-check"
import MicOff from "lucide-react-native/icons/mic-off"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { Notice } from "components/Notice/Notice"
import { useMicrophonePermission } from "hooks/useMicrophonePermission"

export function MicrophoneStatus() {
  const { t } = useTranslation()
  const { status, requestPermission, openSettings } = useMicrophonePermission()

  switch (status) {
    case "granted":
      return (
        <Notice
          tone="good"
          icon={CircleCheck}
          message={t("onboarding.permissions.allowed")}
        />
      )
    case "denied":
      return (
        <>
          <Notice
            icon={MicOff}
            message={t("onboarding.permissions.microphoneDenied")}
          />
          <Button
            variant="tinted"
            size="small"
            label={t("onboarding.permissions.openSettings")}
            onPress={() => openSettings()}
          />
        </>
      )
    case "undetermined":
      return (
        <Button
          variant="tinted"
          size="small"
          label={t("onboarding.permissions.allow")}
          onPress={() => requestPermission()}
        />
      )
  }
}
