import { createAccount, type Account } from "./account"
import { waitUntilMailed } from "./mail"

const codePattern = /invite code: (\w{8})/

export async function readInviteCode(email: string) {
  const { body } = await waitUntilMailed(email, codePattern)
  return body.match(codePattern)![1]!
}

/** An account that leads the team West Coast. */
export async function createLead(): Promise<Account> {
  const lead = await createAccount({ role: "lead" })
  await lead.send("POST /team", { name: "West Coast" })
  return { ...lead, user: await lead.send("GET /me") }
}

export async function addMember(
  lead: Account,
  displayName: string
): Promise<Account> {
  const member = await createAccount({ displayName })
  await lead.send("POST /team/invites", { emails: [member.email] })
  await member.send("POST /team/join", {
    code: await readInviteCode(member.email),
  })
  return { ...member, user: await member.send("GET /me") }
}
