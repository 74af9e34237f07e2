import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useResetPasswordMutation, zPasswordResetInput } from "@/api";
import { FieldGroup, FormScreen, Text, useAppForm } from "@/components";
import { startSession } from "@/session";
import { useAppDispatch } from "@/store/hooks";
import { CodeField, NewPasswordField } from "./fields";

export function ResetPasswordScreen() {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const { email } = useLocalSearchParams<{ email?: string }>();
  const [resetPassword] = useResetPasswordMutation();
  const form = useAppForm({
    schema: zPasswordResetInput,
    defaultValues: { code: "", password: "" },
    save: async (passwordResetInput) =>
      dispatch(startSession(await resetPassword({ passwordResetInput }).unwrap())),
  });

  return (
    <FormScreen title={t("reset.title")} form={form} submitLabel={t("reset.submit")}>
      <FieldGroup>
        <Text color="secondary">{email ? t("reset.sentIntro", { email }) : t("reset.intro")}</Text>
        <CodeField
          control={form.control}
          name="code"
          label={t("reset.code")}
          hint={t("reset.codeHint")}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t("newPassword")}
          onSubmitEditing={form.submit}
        />
      </FieldGroup>
    </FormScreen>
  );
}
