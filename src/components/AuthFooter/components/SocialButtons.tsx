import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Notice } from "components/Notice/Notice"
import { Text } from "components/Text/Text"
import { useDevice } from "hooks/useDevice"
import {
  useGetAuthOptionsQuery,
  useSignInWithProviderMutation,
  type SocialProvider,
} from "services/api"
import { getErrorText } from "services/api/errors"
import { useServices } from "services/device/ServicesContext"
import { signedIn } from "store/auth"
import { useAppDispatch } from "store/hooks"

import { styles } from "../styles"

/** One button for each provider that the operator has configured, or nothing. */
export function SocialButtons() {
  const { t } = useTranslation()
  const { socialLogin } = useServices()
  const dispatch = useAppDispatch()
  const device = useDevice()
  const { data } = useGetAuthOptionsQuery()
  const [signInWithProvider] = useSignInWithProviderMutation()
  const [pendingProviderId, setPendingProviderId] = useState<string>()
  const [errorText, setErrorText] = useState<string>()

  async function signIn(provider: SocialProvider) {
    setErrorText(undefined)
    setPendingProviderId(provider.id)
    try {
      const identity = await socialLogin.authorize(provider)
      if (!identity) return
      const result = await signInWithProvider({
        socialSignInInput: { ...identity, provider: provider.id, device },
      })
      if (result.data) dispatch(signedIn(result.data))
      else setErrorText(getErrorText(result.error))
    } catch {
      setErrorText(t("auth.social.failed", { provider: provider.name }))
    } finally {
      setPendingProviderId(undefined)
    }
  }

  const providers = data?.socialProviders.filter(socialLogin.isSupported) ?? []
  if (providers.length === 0) return null

  return (
    <View style={styles.buttons}>
      <Text variant="small" color="textMuted" align="center">
        {t("auth.social.or")}
      </Text>
      {!!errorText && <Notice message={errorText} />}
      {providers.map((provider) => (
        <Button
          key={provider.id}
          variant="secondary"
          label={t("auth.social.continueWith", { provider: provider.name })}
          isLoading={provider.id === pendingProviderId}
          isDisabled={pendingProviderId !== undefined}
          onPress={() => signIn(provider)}
        />
      ))}
    </View>
  )
}
