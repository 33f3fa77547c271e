import { useNavigation } from "@react-navigation/native"
import Compass from "lucide-react-native/icons/compass"
import Globe from "lucide-react-native/icons/globe"
import PhoneOff from "lucide-react-native/icons/phone-off"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "components/ListRow/ListRow"
import { OptionSheet } from "components/OptionSheet/OptionSheet"
import { RegionSheet } from "components/RegionSheet/RegionSheet"
import { useToast } from "components/Toast/useToast"
import { useRegion } from "hooks/useRegion"
import { useSignedInUser } from "hooks/useSignedInUser"
import { useUpdateUserMutation, type UserUpdate } from "services/api"
import { getErrorText } from "services/api/errors"
import { listMethodologyOptions } from "utils/methodologies"
import { getRegionName } from "utils/regionName"

export function CallingRows() {
  const { t } = useTranslation()
  const { showToast, showErrorToast } = useToast()
  const navigation = useNavigation()
  const user = useSignedInUser()
  const region = useRegion()
  const [updateUser] = useUpdateUserMutation()
  const [openSheet, setOpenSheet] = useState<"methodology" | "region">()

  async function saveSetting(userUpdate: UserUpdate, successText: string) {
    const { error } = await updateUser({ userUpdate })
    if (error) showErrorToast(getErrorText(error))
    else showToast(successText)
  }

  return (
    <>
      <ListRow
        icon={Compass}
        title={t("settings.calling.methodology")}
        value={t(`common.methodologies.${user.methodology}`)}
        hasChevron
        onPress={() => setOpenSheet("methodology")}
      />
      <ListRow
        icon={Globe}
        title={t("settings.calling.region")}
        value={getRegionName(region)}
        hasChevron
        onPress={() => setOpenSheet("region")}
      />
      <ListRow
        icon={PhoneOff}
        title={t("settings.calling.blockedNumbers")}
        hasChevron
        onPress={() => navigation.navigate("BlockedNumbers")}
      />
      <OptionSheet
        isOpen={openSheet === "methodology"}
        title={t("settings.calling.methodology")}
        options={listMethodologyOptions()}
        value={user.methodology}
        onSelect={(methodology) =>
          saveSetting({ methodology }, t("settings.calling.methodologySaved"))
        }
        onClose={() => setOpenSheet(undefined)}
      />
      <RegionSheet
        isOpen={openSheet === "region"}
        value={region}
        onSelect={(selectedRegion) =>
          saveSetting(
            { region: selectedRegion },
            t("settings.calling.regionSaved")
          )
        }
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  )
}
