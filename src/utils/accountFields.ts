import { i18n } from "locales"
import { limits } from "services/api"

// Each function returns the props of one kind of `FormField`.

const emailPattern = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/

const passwordInputProps = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoCorrect: false,
} as const

export function getEmailFieldProps() {
  return {
    label: i18n.t("auth.fields.email"),
    autoCapitalize: "none",
    autoComplete: "email",
    autoCorrect: false,
    inputMode: "email",
    // iOS offers saved passwords only next to a username field.
    textContentType: "username",
    maxLength: limits.Email.maxLength,
    rules: {
      required: i18n.t("auth.fields.emailRequired"),
      pattern: {
        value: emailPattern,
        message: i18n.t("auth.fields.emailInvalid"),
      },
    },
  } as const
}

export function getCurrentPasswordFieldProps() {
  return {
    ...passwordInputProps,
    label: i18n.t("auth.fields.password"),
    autoComplete: "current-password",
    maxLength: limits.Credentials.password.maxLength,
    rules: { required: i18n.t("auth.fields.passwordRequired") },
  } as const
}

export function getNewPasswordFieldProps() {
  return {
    ...passwordInputProps,
    label: i18n.t("auth.fields.newPassword"),
    hint: i18n.t("auth.fields.passwordHint", {
      count: limits.Password.minLength,
    }),
    autoComplete: "new-password",
    rules: { validate: validateNewPassword },
  } as const
}

export function getCodeFieldProps() {
  const message = i18n.t("auth.fields.codeInvalid")
  return {
    label: i18n.t("auth.fields.code"),
    hint: i18n.t("auth.fields.codeHint"),
    autoComplete: "one-time-code",
    inputMode: "numeric",
    maxLength: 6,
    rules: {
      required: message,
      pattern: { value: new RegExp(limits.MailedCode.pattern), message },
    },
  } as const
}

export function getNameFieldProps() {
  return {
    label: i18n.t("auth.fields.name"),
    autoCapitalize: "words",
    autoComplete: "name",
    autoCorrect: false,
    maxLength: limits.UserUpdate.displayName.maxLength,
    rules: {
      validate: (name: string) =>
        name.trim() !== "" || i18n.t("auth.fields.nameRequired"),
    },
  } as const
}

/** The minimum counts characters and the maximum counts UTF-8 bytes. */
function validateNewPassword(password: string): string | true {
  const { minLength, maxLength } = limits.Password
  if ([...password].length < minLength) {
    return i18n.t("auth.fields.passwordTooShort", { count: minLength })
  }
  if (countUtf8Bytes(password) > maxLength) {
    return i18n.t("auth.fields.passwordTooLong", { count: maxLength })
  }
  return true
}

function countUtf8Bytes(text: string): number {
  // Each byte is encoded as either one character or one percent escape.
  return encodeURIComponent(text).replace(/%../g, "_").length
}
