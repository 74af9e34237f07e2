import { useTranslation } from "react-i18next";
import type { FieldValues } from "react-hook-form";
import { PasswordField, TextField, type TextFieldProps } from "@/components";

export function NewPasswordField<Values extends FieldValues, Output>(
  field: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation("auth");
  return <PasswordField autoComplete="new-password" hint={t("passwordHint")} {...field} />;
}

export function CodeField<Values extends FieldValues, Output>(
  field: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation("auth");
  return (
    <TextField
      placeholder={t("codePlaceholder")}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...field}
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  field: Omit<TextFieldProps<Values, Output>, "label">,
) {
  const { t } = useTranslation("auth");
  return <TextField label={t("name")} autoCapitalize="words" autoComplete="name" {...field} />;
}
