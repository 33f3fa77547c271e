import { appleAuth } from "@invertase/react-native-apple-authentication"
import { Platform } from "react-native"
import { authorize } from "react-native-app-auth"

import type { SocialProvider } from "services/api"
import { nativeSocialLogin } from "services/device/socialLogin"

jest.mock("react-native-app-auth", () => ({ authorize: jest.fn() }))
jest.mock("uuid", () => ({ v4: () => "nonce-1" }))

const authorizeInBrowser = authorize as jest.Mock
const authorizeWithApple = jest.spyOn(appleAuth, "performRequest") as jest.Mock

const provider = {
  issuer: "https://login.example.com",
  clientId: "ringside",
  redirectUrl: "com.ringside:/oauth",
} as SocialProvider
const apple = { ...provider, issuer: "https://appleid.apple.com" }

test.each([
  ["ios", true],
  ["android", false],
] as const)("isSupported for Apple on %s is %s", (platform, expected) => {
  jest.replaceProperty(Platform, "OS", platform)

  expect(nativeSocialLogin.isSupported(apple)).toBe(expected)
})

test("authorize returns the token with the nonce that it sent", async () => {
  authorizeInBrowser.mockResolvedValue({ idToken: "token" })

  const actual = await nativeSocialLogin.authorize(provider)

  expect(actual).toEqual({ identityToken: "token", nonce: "nonce-1" })
  expect(authorizeInBrowser.mock.lastCall[0].additionalParameters).toEqual({
    nonce: "nonce-1",
  })
})

test.each([
  [{ givenName: "Sam", familyName: "Lee" }, "Sam Lee"],
  [{ givenName: null, familyName: null }, undefined],
])("authorize maps Apple's name %j to %s", async (fullName, expected) => {
  authorizeWithApple.mockResolvedValue({ identityToken: "token", fullName })

  const actual = await nativeSocialLogin.authorize(apple)

  expect(actual).toEqual({
    identityToken: "token",
    nonce: "nonce-1",
    displayName: expected,
  })
})

test("authorize rejects when Apple returns no token", async () => {
  authorizeWithApple.mockResolvedValue({ identityToken: null })

  await expect(nativeSocialLogin.authorize(apple)).rejects.toThrow(
    "no identityToken"
  )
})

test("authorize returns null when the user cancels Apple's sheet", async () => {
  authorizeWithApple.mockRejectedValue({ code: "1001" })

  expect(await nativeSocialLogin.authorize(apple)).toBeNull()
})

test.each([
  "User cancelled flow",
  "The operation couldn’t be completed. (org.openid.appauth.general error -3.)",
])("authorize returns null for the cancellation %j", async (message) => {
  authorizeInBrowser.mockRejectedValue(new Error(message))

  expect(await nativeSocialLogin.authorize(provider)).toBeNull()
})

test("authorize rejects with any other error", async () => {
  authorizeInBrowser.mockRejectedValue(new Error("Network error"))

  await expect(nativeSocialLogin.authorize(provider)).rejects.toThrow(
    "Network error"
  )
})
