import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useRequestPasswordResetMutation } from "@/api";
import { EmailField, FieldGroup, FormScreen, Text, useAppForm, zEmailText } from "@/components";

const schema = z.object({ email: zEmailText });

export function ForgotPasswordScreen() {
  const { t } = useTranslation("auth");
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useAppForm({
    schema,
    defaultValues: { email },
    save: async (passwordResetRequest) => {
      await requestPasswordReset({ passwordResetRequest }).unwrap();
      return passwordResetRequest;
    },
    onSaved: (params) => router.push({ pathname: "/reset-password", params }),
  });

  return (
    <FormScreen
      title={t("reset.requestTitle")}
      form={form}
      submitLabel={t("reset.sendCode")}
      secondaryAction={{
        label: t("reset.haveCode"),
        onPress: () => router.push("/reset-password"),
      }}
    >
      <FieldGroup>
        <Text color="secondary">{t("reset.requestIntro")}</Text>
        <EmailField
          control={form.control}
          name="email"
          label={t("email")}
          autoComplete="email"
          onSubmitEditing={form.submit}
        />
      </FieldGroup>
    </FormScreen>
  );
}
