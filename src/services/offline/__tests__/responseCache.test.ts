import { createResponseCache } from "services/offline/responseCache"
import { createFakeServer } from "test/support/fakeServer"
import { createFakeServices } from "test/support/fakeServices"

function createStorage() {
  const { services } = createFakeServices(
    createFakeServer().transport,
    new Map()
  )
  return services.storage.openStorage("responses", "key")
}

test("writeEntry evicts the oldest entry beyond maxEntryCount", () => {
  const cache = createResponseCache(createStorage, {
    maxEntryCount: 2,
    maxTotalLength: 100,
  })

  for (const key of ["/a", "/b", "/a", "/c"]) {
    cache.writeEntry(key, 1)
  }

  expect(["/a", "/b", "/c"].map(cache.readEntry)).toEqual([1, undefined, 1])
})

test("writeEntry evicts the oldest entries beyond maxTotalLength", () => {
  const cache = createResponseCache(createStorage, {
    maxEntryCount: 10,
    maxTotalLength: 8,
  })

  cache.writeEntry("/a", 1111)
  cache.writeEntry("/b", 2222)
  cache.writeEntry("/c", 333333)

  expect(cache.listKeys()).toEqual(["/c"])
})

test("createResponseCache opens no storage before the first access", () => {
  const openStorage = jest.fn(createStorage)

  createResponseCache(openStorage)

  expect(openStorage).not.toHaveBeenCalled()
})
