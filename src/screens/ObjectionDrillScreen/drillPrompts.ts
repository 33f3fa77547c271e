import { i18n } from "locales"
import type {
  DiscType,
  Methodology,
  ObjectionType,
  RecentObjection,
} from "services/api"
import { formatDay } from "utils/formatDate"
import { getFirstName } from "utils/formatName"

import drillContent from "./drillContent.json"

export type DrillType = Exclude<ObjectionType, "other">

export const drillTypes: DrillType[] = [
  "price",
  "timing",
  "authority",
  "think_about_it",
]

type TypeContent = {
  prompts: {
    objection: string
    question: string
    responses: Record<Methodology, string>
  }[]
  questions: Record<Methodology, string>
  /** `opening` and `closing` surround a response. `reason` follows the contact's name. */
  styles: Record<
    DiscType,
    { question: string; opening: string; closing: string; reason: string }
  >
}

const content: Record<DrillType, TypeContent> = drillContent

export type DrillPrompt = {
  id: string
  /** Set for an objection from one of the rep's calls. */
  callId?: string
  source: string
  objection: string
  questions: string[]
  response: string
  explanation: string
}

type DrillOptions = {
  type: DrillType
  methodology: Methodology
  contact?: { firstName: string; discType?: DiscType }
  recentObjections: RecentObjection[]
}

/** The written prompts come first, so that loading the rep's own never moves them. */
export function listDrillPrompts({
  type,
  methodology,
  contact,
  recentObjections,
}: DrillOptions): DrillPrompt[] {
  const { prompts, questions, styles } = content[type]
  const style = contact?.discType && styles[contact.discType]
  const sharedQuestions = [
    questions[methodology],
    ...(style ? [style.question] : []),
  ]

  const writtenPrompts = prompts.map(
    ({ objection, question, responses }, index) => ({
      id: `${type}:${index}`,
      source: i18n.t("drill.theySay"),
      objection,
      questions: [question, ...sharedQuestions],
      response: style
        ? `${style.opening} ${responses[methodology]} ${style.closing}`
        : `${i18n.t("drill.defaultOpening")} ${responses[methodology]}`,
      explanation: style
        ? i18n.t("drill.contactReason", {
            name: contact.firstName,
            reason: style.reason,
          })
        : i18n.t("drill.reason", {
            reason: i18n.t(`drill.methodologyReasons.${methodology}`),
          }),
    })
  )
  const recentPrompts = recentObjections
    .filter((objection) => objection.type === type)
    .map((objection) => ({
      id: `${type}:${objection.callId}:${objection.startMs}`,
      callId: objection.callId,
      source: describeSource(objection),
      objection: objection.quote,
      questions: sharedQuestions,
      response: objection.suggestedResponse,
      explanation: i18n.t("drill.suggestedAfterCall"),
    }))
  return [...writtenPrompts, ...recentPrompts]
}

function describeSource({
  contactName,
  callStartedAt,
}: RecentObjection): string {
  const day = formatDay(callStartedAt)
  return contactName
    ? i18n.t("drill.heardFrom", { name: getFirstName(contactName), day })
    : i18n.t("drill.heardOnCall", { day })
}
