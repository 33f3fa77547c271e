import type { AxiosRequestConfig } from "axios"

export type SocketOptions = {
  url: string
  protocols: string[]
  onMessage(text: string): void
  onClose(): void
}

export type Transport = {
  httpAdapter: AxiosRequestConfig["adapter"]
  /** Returns a function that closes the socket without calling `onClose`. */
  openSocket(options: SocketOptions): () => void
}

export const networkTransport: Transport = {
  httpAdapter: "xhr",
  openSocket({ url, protocols, onMessage, onClose }) {
    const socket = new WebSocket(url, protocols)
    socket.onmessage = ({ data }) => onMessage(data)
    socket.onclose = () => onClose()
    return () => {
      socket.onmessage = null
      socket.onclose = null
      socket.close()
    }
  },
}
