import { router } from "expo-router";
import i18next from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button, goBack, TextField, useAppForm } from "@/components";
import { serverChosen } from "@/session";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { BrandedScreen } from "./BrandedScreen";
import { checkServerHealth, formatServerUrl, parseServerAddress } from "./serverAddress";

const schema = z.object({
  serverUrl: z.string().transform((address, context) => {
    const serverUrl = parseServerAddress(address);
    if (!serverUrl) context.addIssue(i18next.t("auth:server.invalidAddress"));
    return serverUrl ?? z.NEVER;
  }),
});

export function ServerScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const dispatch = useAppDispatch();
  const currentUrl = useAppSelector((state) => state.session.serverUrl);
  const form = useAppForm({
    schema,
    defaultValues: { serverUrl: formatServerUrl(currentUrl) },
    save: async ({ serverUrl }) => {
      await checkServerHealth(serverUrl);
      dispatch(serverChosen(serverUrl));
    },
    onSaved: () => router.dismissTo("/sign-in"),
  });

  return (
    <BrandedScreen title={t("server.title")} subtitle={t("server.intro")}>
      <TextField
        control={form.control}
        name="serverUrl"
        label={t("server.address")}
        placeholder={t("server.placeholder")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <View className="mt-2 gap-3">
        <Button label={t("server.connect")} isLoading={form.isSubmitting} onPress={form.submit} />
        {currentUrl !== "" && (
          <Button variant="secondary" label={t("common:cancel")} onPress={goBack} />
        )}
      </View>
    </BrandedScreen>
  );
}
