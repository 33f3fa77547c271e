import { Button } from "components/Button/Button"
import { Notice } from "components/Notice/Notice"
import type { FormSubmission } from "hooks/useServerForm"

import { PromptLink, type PromptLinkProps } from "./components/PromptLink"
import { SocialButtons } from "./components/SocialButtons"

type AuthFooterProps = {
  form: FormSubmission
  submitLabel: string
  /** Leads to the other of the two forms. */
  link: PromptLinkProps
}

/** What follows the fields of Sign in and Sign up. */
export function AuthFooter({ form, submitLabel, link }: AuthFooterProps) {
  return (
    <>
      {!!form.errorText && <Notice message={form.errorText} />}
      <Button
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <SocialButtons />
      <PromptLink {...link} />
    </>
  )
}
