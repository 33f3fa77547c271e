export const deviceLogPrefix = "[device] "

/** Reports what a phone would do and a browser cannot. The flows read it. */
export function logDeviceAction(description: string) {
  console.info(deviceLogPrefix + description)
}
