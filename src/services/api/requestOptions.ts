/** For a query outside a component: always sent, and not kept subscribed. */
export const refetchOptions = { forceRefetch: true, subscribe: false }

/** For a mutation outside a component, whose result nothing would release. */
export const untrackedOptions = { track: false }
