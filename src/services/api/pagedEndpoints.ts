import type { InfiniteData } from "@reduxjs/toolkit/query"
import { baseApi, type TagType } from "./baseApi"
import type {
  BlockedNumber,
  Call,
  CoachThread,
  Contact,
  ListCallsApiArg,
  ListContactsApiArg,
  SharedInsight,
} from "./endpoints.generated"

export type Page<Item> = { items: Item[]; nextCursor?: string }
type Filters<Argument> = Omit<Argument, "cursor">

const firstPageCursor = ""

export const {
  useCallPagesInfiniteQuery,
  useContactPagesInfiniteQuery,
  useBlockedNumberPagesInfiniteQuery,
  useCoachThreadPagesInfiniteQuery,
  useSharedInsightPagesInfiniteQuery,
} = baseApi.injectEndpoints({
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
        providesTags: [tag],
      })
    }

    return {
      callPages: buildPages<Call, Filters<ListCallsApiArg>>(
        "/calls",
        "CallList"
      ),
      contactPages: buildPages<Contact, Filters<ListContactsApiArg>>(
        "/contacts",
        "ContactList"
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

export function flattenPages<Item>(
  data: InfiniteData<Page<Item>, string> | undefined
): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? []
}
