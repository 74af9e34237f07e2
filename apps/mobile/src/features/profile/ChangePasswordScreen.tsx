import { useTranslation } from "react-i18next";
import { useChangePasswordMutation, zPasswordChange } from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  PasswordField,
  Text,
  useAppForm,
  useFeedback,
} from "@/components";
import { NewPasswordField } from "@/features/auth";

export function ChangePasswordScreen() {
  const { t } = useTranslation("profile");
  const { showToast } = useFeedback();
  const [changePassword] = useChangePasswordMutation();
  const form = useAppForm({
    schema: zPasswordChange,
    defaultValues: { currentPassword: "", newPassword: "" },
    save: (passwordChange) => changePassword({ passwordChange }).unwrap(),
    onSaved: () => {
      showToast(t("password.changed"));
      goBack();
    },
  });

  return (
    <FormScreen title={t("password.title")} form={form} submitLabel={t("password.title")}>
      <FieldGroup>
        <Text color="secondary">{t("password.intro")}</Text>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t("password.current")}
          autoComplete="current-password"
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t("password.new")}
          onSubmitEditing={form.submit}
        />
      </FieldGroup>
    </FormScreen>
  );
}
