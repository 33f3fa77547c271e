import { createApi } from "@reduxjs/toolkit/query/react"
import { baseQuery } from "./baseQuery"

export const tagTypes = [
  "AuthSession",
  "BlockedNumber",
  "Brief",
  "Call",
  "CallList",
  "CallPages",
  "CoachThread",
  "CoachThreadList",
  "Contact",
  "ContactList",
  "ContactPages",
  "DiscProfile",
  "Insights",
  "SharedInsight",
  "Team",
  "Transcript",
  "User",
] as const

export type TagType = (typeof tagTypes)[number]
export type Tag = TagType | { type: TagType; id: string | undefined }

/** The API without endpoints. The generated file injects them. */
export const baseApi = createApi({
  baseQuery,
  tagTypes,
  // By default one slow request, such as a Coach question, delays every update.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
})
