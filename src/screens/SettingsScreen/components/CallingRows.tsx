import { useNavigation } from "@react-navigation/native"
import Compass from "lucide-react-native/icons/compass"
import Globe from "lucide-react-native/icons/globe"
import PhoneOff from "lucide-react-native/icons/phone-off"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "components/ListRow/ListRow"
import { OptionSheet } from "components/OptionSheet/OptionSheet"
import { RegionSheet } from "components/RegionSheet/RegionSheet"
import { Spinner } from "components/Spinner/Spinner"
import { useToast } from "components/Toast/useToast"
import { useRegion } from "hooks/useRegion"
import { useSignedInUser } from "hooks/useSignedInUser"
import { useUpdateUserMutation, type Methodology } from "services/api"
import { getErrorText } from "services/api/errors"
import { listMethodologyOptions } from "utils/methodologies"
import { getRegionName } from "utils/regions"

export function CallingRows() {
  const { t } = useTranslation()
  const { showToast, showErrorToast } = useToast()
  const navigation = useNavigation()
  const user = useSignedInUser()
  const region = useRegion()
  const [updateUser, { isLoading }] = useUpdateUserMutation()
  const [openSheet, setOpenSheet] = useState<"methodology" | "region">()

  async function saveMethodology(methodology: Methodology) {
    const { error } = await updateUser({ userUpdate: { methodology } })
    if (error) showErrorToast(getErrorText(error))
    else showToast(t("settings.calling.methodologySaved"))
  }

  return (
    <>
      <ListRow
        icon={Compass}
        title={t("settings.calling.methodology")}
        value={t(`common.methodologies.${user.methodology}`)}
        trailing={isLoading && <Spinner />}
        hasChevron={!isLoading}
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
        onSelect={saveMethodology}
        onClose={() => setOpenSheet(undefined)}
      />
      <RegionSheet
        isOpen={openSheet === "region"}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  )
}
