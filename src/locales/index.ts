import i18next from "i18next"
import { initReactI18next } from "react-i18next"

import activeCall from "./en/activeCall.json"
import auth from "./en/auth.json"
import callDetail from "./en/callDetail.json"
import calls from "./en/calls.json"
import coach from "./en/coach.json"
import common from "./en/common.json"
import contacts from "./en/contacts.json"
import drill from "./en/drill.json"
import errors from "./en/errors.json"
import insights from "./en/insights.json"
import keypad from "./en/keypad.json"
import offline from "./en/offline.json"
import onboarding from "./en/onboarding.json"
import profile from "./en/profile.json"
import settings from "./en/settings.json"
import team from "./en/team.json"

const translation = {
  activeCall,
  auth,
  callDetail,
  calls,
  coach,
  common,
  contacts,
  drill,
  errors,
  insights,
  keypad,
  offline,
  onboarding,
  profile,
  settings,
  team,
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

export const i18n = i18next

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
})
