import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"

import { AuthFooter } from "components/AuthFooter/AuthFooter"
import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Logo } from "components/Logo/Logo"
import { Notice } from "components/Notice/Notice"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { useDevice } from "hooks/useDevice"
import { useServerForm } from "hooks/useServerForm"
import type { StackScreenProps } from "navigation/routes"
import { useSignInMutation } from "services/api"
import { selectIsSessionExpired, signedIn } from "store/auth"
import { useAppDispatch, useAppSelector } from "store/hooks"
import {
  getCurrentPasswordFieldProps,
  getEmailFieldProps,
} from "utils/accountFields"

import { buttonClearance, styles } from "./styles"

export function SignInScreen({ navigation }: StackScreenProps<"SignIn">) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const device = useDevice()
  const isSessionExpired = useAppSelector(selectIsSessionExpired)
  const [signIn] = useSignInMutation()
  const form = useServerForm<{ email: string; password: string }>({
    defaultValues: { email: "", password: "" },
    errorFields: { invalid_input: "email" },
    async onSubmit(values) {
      const credentials = { ...values, device }
      dispatch(signedIn(await signIn({ credentials }).unwrap()))
    },
  })

  return (
    <FormScreen
      keyboardClearance={buttonClearance}
      contentStyle={styles.content}
    >
      <Logo />
      <ScreenIntro
        variant="display"
        title={t("auth.signIn.title")}
        message={t("auth.signIn.message")}
      />
      {isSessionExpired && (
        <Notice tone="accent" icon={Info} message={t("auth.signIn.expired")} />
      )}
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
        {...getCurrentPasswordFieldProps()}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="link"
        label={t("auth.signIn.forgotPassword")}
        onPress={() =>
          navigation.navigate("ForgotPassword", {
            email: form.getValues("email"),
          })
        }
        style={styles.forgotPassword}
      />
      <AuthFooter
        form={form}
        submitLabel={t("auth.signIn.submit")}
        link={{
          prompt: t("auth.signIn.noAccount"),
          label: t("auth.signIn.createAccount"),
          onPress: () => navigation.navigate("SignUp"),
        }}
      />
    </FormScreen>
  )
}
