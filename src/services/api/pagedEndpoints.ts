import type { InfiniteData } from "@reduxjs/toolkit/query"
import type { Tag, TagType } from "./baseApi"
import type {
  BlockedNumber,
  Call,
  CoachThread,
  Contact,
  ListCallsApiArg,
  ListContactsApiArg,
  SharedInsight,
} from "./endpoints.generated"
import { taggedApi } from "./tags"

export type Page<Item> = { items: Item[]; nextCursor?: string }
type Filters<Argument> = Omit<Argument, "cursor">

const firstPageCursor = ""

/** Returns the tag of the one list that `filters` select. */
export function getPagesTag(type: TagType, filters: unknown): Tag {
  return { type, id: JSON.stringify(filters) }
}

export const api = taggedApi.injectEndpoints({
  endpoints(build) {
    function buildPages<Item, Argument extends object | void = void>(
      url: string,
      tag: TagType
    ) {
      return build.infiniteQuery<Page<Item>, Argument, string>({
        infiniteQueryOptions: {
          initialPageParam: firstPageCursor,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url,
          params: { ...queryArg, cursor: pageParam || undefined },
        }),
        providesTags: (_data, _error, filters) => [getPagesTag(tag, filters)],
      })
    }

    return {
      callPages: buildPages<Call, Filters<ListCallsApiArg>>(
        "/calls",
        "CallPages"
      ),
      contactPages: buildPages<Contact, Filters<ListContactsApiArg>>(
        "/contacts",
        "ContactPages"
      ),
      blockedNumberPages: buildPages<BlockedNumber>(
        "/blocked-numbers",
        "BlockedNumber"
      ),
      coachThreadPages: buildPages<CoachThread>(
        "/coach/threads",
        "CoachThreadList"
      ),
      sharedInsightPages: buildPages<SharedInsight>(
        "/team/insights",
        "SharedInsight"
      ),
    }
  },
})

export const {
  useCallPagesInfiniteQuery,
  useContactPagesInfiniteQuery,
  useBlockedNumberPagesInfiniteQuery,
  useCoachThreadPagesInfiniteQuery,
  useSharedInsightPagesInfiniteQuery,
} = api

export function flattenPages<Item>(
  data: InfiniteData<Page<Item>, string> | undefined
): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? []
}
