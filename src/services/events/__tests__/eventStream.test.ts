import { openEventStream } from "services/events/eventStream"
import { createFakeServer } from "test/support/fakeServer"
import { createFakeServices } from "test/support/fakeServices"
import { runTimers } from "test/support/startRuntime"

async function openStream() {
  const server = createFakeServer()
  const { services } = createFakeServices(server.transport, new Map())
  let tokenCount = 0
  const closeStream = openEventStream({
    services,
    fetchAccessToken: async () => `token-${++tokenCount}`,
    onEvent: () => {},
  })
  await runTimers(0)
  const getOpenTokens = () =>
    [...server.sockets].map(({ protocols }) => protocols[1])
  const dropSocket = () => server.sockets.forEach((socket) => socket.onClose())
  return { server, closeStream, getOpenTokens, dropSocket }
}

test("openEventStream offers the token as a subprotocol of a wss address", async () => {
  const { server } = await openStream()

  expect([...server.sockets]).toMatchObject([
    { url: "wss://ringside.test/v1/events", protocols: ["bearer", "token-1"] },
  ])
})

test("a closed socket reconnects with a fresh token", async () => {
  const { getOpenTokens, dropSocket } = await openStream()

  dropSocket()
  await runTimers(1000)

  expect(getOpenTokens()).toEqual(["token-2"])
})

test("a socket that is silent for 45 s is replaced", async () => {
  const { getOpenTokens } = await openStream()

  await runTimers(46_000)

  expect(getOpenTokens()).toEqual(["token-2"])
})

test("a heartbeat keeps the socket open", async () => {
  const { server, getOpenTokens } = await openStream()

  await runTimers(40_000)
  server.sendEvent({ type: "heartbeat" })
  await runTimers(40_000)

  expect(getOpenTokens()).toEqual(["token-1"])
})

test("closing the stream cancels a scheduled reconnect", async () => {
  const { closeStream, getOpenTokens, dropSocket } = await openStream()
  dropSocket()

  closeStream()
  await runTimers(60_000)

  expect(getOpenTokens()).toEqual([])
})
