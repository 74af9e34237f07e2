import { useTranslation } from "react-i18next";
import type { FieldValues } from "react-hook-form";
import { zRole, type Role } from "@/api";
import { SelectField, type FieldProps } from "@/components";

export function RoleField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output, Role | null>, "label">,
) {
  const { t } = useTranslation(["admin", "common"]);
  const options = zRole.options.map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`roleDescriptions.${role}`),
  }));
  return <SelectField<Values, Output, Role> {...field} label={t("role")} options={options} />;
}
