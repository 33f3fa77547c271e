import type { SocialLogin } from "services/device/socialLogin"

/** Asks for an email, and gets its identity token from the fake issuer. */
export const previewSocialLogin: SocialLogin = {
  isSupported: () => true,
  async authorize({ name, issuer }) {
    // eslint-disable-next-line no-alert -- the dialog stands in for the provider's page
    const email = prompt(`${name}: sign in as`, "social@example.com")
    if (email === null) return null

    const nonce = crypto.randomUUID()
    const response = await fetch(`${issuer}/identity-token`, {
      method: "POST",
      body: new URLSearchParams({ email, nonce }),
    })
    if (!response.ok) {
      throw new Error(`the fake issuer returned status ${response.status}`)
    }
    return { identityToken: await response.text(), nonce }
  },
}
