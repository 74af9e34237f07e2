import { useTranslation } from "react-i18next";
import { useRegisterMutation, zRegistration } from "@/api";
import { EmailField, FieldGroup, FormScreen, Text, useAppForm, zEmailText } from "@/components";
import { startSession } from "@/session";
import { useAppDispatch } from "@/store/hooks";
import { DisplayNameField, NewPasswordField } from "./fields";

const schema = zRegistration.extend({ email: zEmailText });

export function RegisterScreen() {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const [register] = useRegisterMutation();
  const form = useAppForm({
    schema,
    defaultValues: { displayName: "", email: "", password: "" },
    save: async (registration) => dispatch(startSession(await register({ registration }).unwrap())),
  });

  return (
    <FormScreen title={t("createAccount")} form={form} submitLabel={t("register.submit")}>
      <FieldGroup>
        <Text color="secondary">{t("register.intro")}</Text>
        <DisplayNameField control={form.control} name="displayName" />
        <EmailField control={form.control} name="email" label={t("email")} autoComplete="email" />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t("password")}
          onSubmitEditing={form.submit}
        />
      </FieldGroup>
    </FormScreen>
  );
}
