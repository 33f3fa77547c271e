import type { SocialLogin } from "services/device/socialLogin"

/** Asks the development server's fake issuer for an identity token. */
export const previewSocialLogin: SocialLogin = {
  isSupported: () => true,
  async authorize({ issuer, clientId }) {
    const nonce = crypto.randomUUID()
    const response = await fetch(`${issuer}/token`, {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, nonce }),
    })
    const { id_token: identityToken } = await response.json()
    return { identityToken, nonce }
  },
}
