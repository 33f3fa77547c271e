import { useTranslation } from "react-i18next"

import { AuthFooter } from "components/AuthFooter/AuthFooter"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useDevice } from "hooks/useDevice"
import { useServerForm } from "hooks/useServerForm"
import type { StackScreenProps } from "navigation/routes"
import { useSignUpMutation } from "services/api"
import { signedIn } from "store/auth"
import { useAppDispatch } from "store/hooks"
import { sizes, spacing } from "styles/theme"
import {
  getEmailFieldProps,
  getNewPasswordFieldProps,
} from "utils/accountFields"

export function SignUpScreen({ navigation }: StackScreenProps<"SignUp">) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const device = useDevice()
  const [signUp] = useSignUpMutation()
  const form = useServerForm<{ email: string; password: string }>({
    defaultValues: { email: "", password: "" },
    errorFields: {
      email_taken: "email",
      email_domain_not_allowed: "email",
      invalid_input: "email",
    },
    async onSubmit(values) {
      const signUpInput = { ...values, device }
      dispatch(signedIn(await signUp({ signUpInput }).unwrap()))
    },
  })

  return (
    <FormScreen
      header={<StackHeader />}
      keyboardClearance={sizes.button + spacing.xxl}
    >
      <ScreenIntro
        title={t("auth.signUp.title")}
        message={t("auth.signUp.message")}
      />
      <FormField
        control={form.control}
        name="email"
        {...getEmailFieldProps()}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        {...getNewPasswordFieldProps()}
        label={t("auth.fields.password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <AuthFooter
        form={form}
        submitLabel={t("auth.signUp.submit")}
        link={{
          prompt: t("auth.signUp.hasAccount"),
          label: t("auth.signIn.submit"),
          onPress: () => navigation.popTo("SignIn"),
        }}
      />
    </FormScreen>
  )
}
