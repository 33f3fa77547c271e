import { networkTransport } from "services/device/transport"

function openSocket() {
  const socket = {
    onmessage: null as ((event: { data: string }) => void) | null,
    onclose: null as (() => void) | null,
    close: (): void => socket.onclose?.(),
  }
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) })
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() }
  const closeSocket = networkTransport.openSocket({
    url: "wss://ringside.invalid/v1/events",
    protocols: [],
    ...handlers,
  })
  return { socket, closeSocket, ...handlers }
}

test("openSocket reports the text of a message", () => {
  const { socket, onMessage } = openSocket()

  socket.onmessage?.({ data: "{}" })

  expect(onMessage).toHaveBeenCalledWith("{}")
})

test("openSocket reports a close by the server", () => {
  const { socket, onClose } = openSocket()

  socket.close()

  expect(onClose).toHaveBeenCalledTimes(1)
})

test("openSocket does not report a close by the app", () => {
  const { closeSocket, onClose } = openSocket()

  closeSocket()

  expect(onClose).not.toHaveBeenCalled()
})
