import { Redirect, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLoginMutation, zCredentials } from "@/api";
import {
  Button,
  EmailField,
  InlineMessage,
  PasswordField,
  Text,
  TextButton,
  useAppForm,
} from "@/components";
import { startSession } from "@/session";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { BrandedScreen } from "./BrandedScreen";
import { formatServerUrl } from "./serverAddress";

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
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  const errorMessage = hasFieldErrors ? undefined : (form.errorMessage ?? endReason);

  const openPasswordReset = () =>
    router.push({ pathname: "/forgot-password", params: { email: form.getValues("email") } });

  if (!serverUrl) return <Redirect href="/server" />;
  return (
    <BrandedScreen
      title={t("appName")}
      titleVariant="brand"
      subtitle={t("tagline")}
      footer={
        <>
          <Text variant="caption">{formatServerUrl(serverUrl)} ·</Text>
          <TextButton
            variant="caption"
            label={t("changeServer")}
            onPress={() => router.push("/server")}
          />
        </>
      }
    >
      <EmailField control={form.control} name="email" label={t("email")} autoComplete="username" />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={t("password")}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <TextButton label={t("forgotPassword")} className="self-end" onPress={openPasswordReset} />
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
    </BrandedScreen>
  );
}
