import { getCountryCallingCode } from "libphonenumber-js"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { RegionSheet } from "components/RegionSheet/RegionSheet"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import { Touchable } from "components/Touchable/Touchable"
import { useRegion } from "hooks/useRegion"
import { useUpdateUserMutation } from "services/api"
import { getErrorText } from "services/api/errors"
import { fontScaleLimits } from "styles/theme"
import { getRegionName } from "utils/regionName"

import { styles } from "../styles"

export function RegionButton() {
  const { t } = useTranslation()
  const { showErrorToast } = useToast()
  const region = useRegion()
  const [updateUser] = useUpdateUserMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const label = `${region} +${getCountryCallingCode(region)}`

  async function saveRegion(newRegion: string) {
    const { error } = await updateUser({ userUpdate: { region: newRegion } })
    if (error) {
      showErrorToast(getErrorText(error))
    }
  }

  return (
    <>
      <Touchable
        aria-label={t("keypad.region.label", {
          region: label,
          name: getRegionName(region),
        })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.touchTarget}
      >
        <View style={styles.regionChip}>
          <Text
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {label}
          </Text>
          <Icon glyph={ChevronDown} size={14} color="textMuted" />
        </View>
      </Touchable>
      <RegionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        value={region}
        onSelect={saveRegion}
      />
    </>
  )
}
