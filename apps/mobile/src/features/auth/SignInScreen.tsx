import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLoginMutation, zCredentials } from "@/api";
import {
  Button,
  EmailField,
  InlineMessage,
  KeyboardForm,
  Logo,
  PasswordField,
  SafeArea,
  Text,
  TextButton,
  useAppForm,
} from "@/components";
import { startSession } from "@/session";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export function SignInScreen() {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const { serverUrl, endReason } = useAppSelector((state) => state.session);
  const [login] = useLoginMutation();
  const form = useAppForm({
    schema: zCredentials,
    defaultValues: { email: "", password: "" },
    save: async (credentials) => dispatch(startSession(await login({ credentials }).unwrap())),
  });
  const errorMessage = form.errorMessage ?? endReason;

  return (
    <View className="flex-1 bg-surface">
      <StatusBar style="dark" />
      <KeyboardForm>
        <SafeArea edge="both" className="grow px-8">
          <View className="grow justify-center gap-4 py-8">
            <View className="mb-8 items-center">
              <Logo />
              <Text role="heading" variant="brand" className="mt-1">
                {t("appName")}
              </Text>
              <Text variant="control" color="secondary">
                {t("tagline")}
              </Text>
            </View>
            <EmailField
              control={form.control}
              name="email"
              label={t("email")}
              autoComplete="username"
            />
            <View>
              <PasswordField
                control={form.control}
                name="password"
                label={t("password")}
                autoComplete="current-password"
                onSubmitEditing={form.submit}
              />
              <TextButton
                label={t("forgotPassword")}
                className="self-end"
                onPress={() => router.push("/forgot-password")}
              />
            </View>
            {errorMessage ? <InlineMessage text={errorMessage} /> : null}
            <View className="gap-3">
              <Button label={t("signIn")} isLoading={form.isSubmitting} onPress={form.submit} />
              <Button
                variant="secondary"
                label={t("haveInvitation")}
                onPress={() => router.push("/accept-invitation")}
              />
            </View>
            <View className="flex-row flex-wrap items-center justify-center gap-x-1">
              <Text color="secondary">{t("newHere")}</Text>
              <TextButton label={t("createAccount")} onPress={() => router.push("/register")} />
            </View>
          </View>
          <View className="flex-row flex-wrap items-center justify-center gap-x-1 pb-4">
            <Text variant="caption">{serverUrl.replace("https://", "")} ·</Text>
            <TextButton
              variant="caption"
              label={t("changeServer")}
              onPress={() => router.push("/server")}
            />
          </View>
        </SafeArea>
      </KeyboardForm>
    </View>
  );
}
