import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Mail from "lucide-react-native/icons/mail"
import PhoneOff from "lucide-react-native/icons/phone-off"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "components/Avatar/Avatar"
import { BriefSheet } from "components/BriefSheet/BriefSheet"
import { CallButton } from "components/CallButton/CallButton"
import { Card } from "components/Card/Card"
import { DiscProfileCard } from "components/DiscProfileCard/DiscProfileCard"
import { Icon } from "components/Icon/Icon"
import { IconTextRow } from "components/IconTextRow/IconTextRow"
import { ListRow } from "components/ListRow/ListRow"
import { Notice } from "components/Notice/Notice"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { useIsCompactLayout } from "hooks/useIsCompactLayout"
import { useRegion } from "hooks/useRegion"
import { useStartCall } from "hooks/useStartCall"
import type { Contact } from "services/api"
import { fontScaleLimits } from "styles/theme"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

import { avatarSize, styles } from "../styles"

/** Everything above the rows of the call history. */
export function ContactOverview({ contact }: { contact: Contact }) {
  const { t } = useTranslation()
  const { email, notes } = contact

  return (
    <>
      <Identity contact={contact} />
      {contact.doNotCall && (
        <Notice
          icon={PhoneOff}
          message={t("contacts.detail.blocked")}
          style={styles.aboveProfile}
        />
      )}
      {!!contact.lastCallAt && <BriefCard contactId={contact.id} />}
      <DiscProfileCard contactId={contact.id} />
      {!!(email || notes) && (
        <SectionLabel label={t("contacts.detail.details")} />
      )}
      {!!email && <IconTextRow icon={Mail} color="textMuted" text={email} />}
      {!!notes && (
        <IconTextRow icon={StickyNote} color="textMuted" text={notes} />
      )}
      <SectionLabel label={t("contacts.detail.history")} />
    </>
  )
}

function Identity({ contact }: { contact: Contact }) {
  const { t } = useTranslation()
  const region = useRegion()
  const isCompact = useIsCompactLayout()
  const { startCall, isStarting } = useStartCall()
  const { name, company, phoneE164, extension } = contact

  return (
    <View style={styles.identity}>
      <Avatar name={name} size={isCompact ? undefined : avatarSize} />
      <View style={styles.identityText}>
        <Text
          role="heading"
          variant="subtitle"
          maxFontSizeMultiplier={fontScaleLimits.heading}
        >
          {name}
        </Text>
        {!!company && (
          <Text variant="caption" color="textMuted">
            {company}
          </Text>
        )}
        <Text variant="caption" color="textMuted" selectable>
          {formatPhoneNumber(contact, region)}
        </Text>
      </View>
      <CallButton
        variant="dial"
        size={50}
        label={t("contacts.call", { name })}
        isLoading={isStarting}
        isDisabled={contact.doNotCall}
        onPress={() => startCall({ phoneE164, extension, contact })}
      />
    </View>
  )
}

function BriefCard({ contactId }: { contactId: string }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Card
        tone="accent"
        onPress={() => setIsOpen(true)}
        style={[styles.brief, styles.aboveProfile]}
      >
        <ListRow
          title={t("profile.brief.title")}
          subtitle={t("contacts.detail.briefHint")}
          leading={<Icon glyph={ClipboardList} color="accent" />}
          hasChevron
          hasDivider={false}
        />
      </Card>
      <BriefSheet
        contactId={contactId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
