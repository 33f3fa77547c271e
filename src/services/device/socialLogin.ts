import { appleAuth } from "@invertase/react-native-apple-authentication"
import { Platform } from "react-native"
import { authorize } from "react-native-app-auth"
import type { SocialProvider, SocialSignInInput } from "services/api"
import { nativeIds } from "./ids"

export type SocialIdentity = Pick<
  SocialSignInInput,
  "identityToken" | "nonce" | "displayName"
>

export type SocialLogin = {
  isSupported(provider: SocialProvider): boolean
  /** Resolves to null when the user cancels. */
  authorize(provider: SocialProvider): Promise<SocialIdentity | null>
}

const appleIssuer = "https://appleid.apple.com"

/** Apple's token holds the SHA-256 digest of `nonce`, not `nonce` itself. */
async function authorizeWithApple(nonce: string) {
  const { identityToken, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    nonce,
  })
  if (!identityToken) {
    throw new Error("Apple returned no identityToken")
  }
  const names = [fullName?.givenName, fullName?.familyName].filter(Boolean)
  return { identityToken, nonce, displayName: names.join(" ") || undefined }
}

async function authorizeInBrowser(provider: SocialProvider, nonce: string) {
  const { idToken } = await authorize({
    issuer: provider.issuer,
    clientId: provider.clientId,
    redirectUrl: provider.redirectUrl,
    scopes: ["openid", "email", "profile"],
    usePKCE: true,
    additionalParameters: { nonce },
  })
  return { identityToken: idToken, nonce }
}

function isCancellation(error: unknown) {
  const { code, message = "" } = error as { code?: string; message?: string }
  // AppAuth has no code for it: Android says "cancelled", iOS "error -3".
  return code === appleAuth.Error.CANCELED || /cancel|error -3/i.test(message)
}

export const nativeSocialLogin: SocialLogin = {
  isSupported: ({ issuer }) => issuer !== appleIssuer || Platform.OS === "ios",
  async authorize(provider) {
    const nonce = nativeIds.createId()
    try {
      return provider.issuer === appleIssuer
        ? await authorizeWithApple(nonce)
        : await authorizeInBrowser(provider, nonce)
    } catch (error) {
      if (isCancellation(error)) {
        return null
      }
      throw error
    }
  },
}
