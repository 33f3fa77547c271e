import Smartphone from "lucide-react-native/icons/smartphone"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { ListRow } from "components/ListRow/ListRow"
import { Tag } from "components/Tag/Tag"
import type { AuthSession } from "services/api"
import { formatDay, formatTimeAgo } from "utils/formatDate"

type DeviceRowProps = { session: AuthSession; onSignOut: () => void }

export function DeviceRow({ session, onSignOut }: DeviceRowProps) {
  const { t } = useTranslation()
  const { deviceName, isCurrent, createdAt, lastUsedAt } = session

  return isCurrent ? (
    <ListRow
      icon={Smartphone}
      title={deviceName}
      subtitle={t("settings.devices.signedIn", { day: formatDay(createdAt) })}
      trailing={<Tag label={t("settings.devices.current")} tone="accent" />}
    />
  ) : (
    <ListRow
      icon={Smartphone}
      title={deviceName}
      subtitle={t("settings.devices.lastActive", {
        time: formatTimeAgo(lastUsedAt),
      })}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t("settings.signOut.title")}
          aria-label={t("settings.devices.signOutDevice", { name: deviceName })}
          onPress={onSignOut}
        />
      }
    />
  )
}
