import { expect } from "@playwright/test"

type Mail = { to: string; subject: string; body: string }

const pollOptions = { intervals: [100], timeout: 60_000 }

/** Resolves to the newest mail to `email` whose subject or body matches. */
export async function waitUntilMailed(email: string, pattern: RegExp) {
  let mail: Mail | undefined
  async function findMail() {
    const query = new URLSearchParams({ to: email })
    const response = await fetch(`${process.env.API_URL}/dev/mails?${query}`)
    const mails = (await response.json()) as Mail[]
    mail = mails
      .reverse()
      .find(({ subject, body }) => pattern.test(`${subject}\n${body}`))
    return mail
  }
  await expect.poll(findMail, pollOptions).toBeDefined()
  return mail!
}
