import { Linking } from "react-native"

export type Dialer = {
  /** Opens the phone's own dialer. Rejects on a device that has none. */
  openDialer(digits: string): Promise<void>
}

export const nativeDialer: Dialer = {
  openDialer: (digits) => Linking.openURL(`tel:${digits}`),
}
