import { useTranslation } from "react-i18next";
import type { Control, FieldPathByValue } from "react-hook-form";
import { DateField, FieldGroup, TextField } from "@/components";
import type { ChangePointValues } from "./changeForm";

/** The fields that stay editable after approval, for any form whose values include them. */
export function ChangePointFields<Values extends ChangePointValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation("changes");
  // TypeScript cannot resolve the paths of a type parameter.
  const toPath = <Value,>(name: keyof ChangePointValues) => name as FieldPathByValue<Values, Value>;
  return (
    <FieldGroup>
      <DateField
        control={control}
        name={toPath<string | null>("effectiveDate")}
        label={t("fields.effectiveDate")}
        isOptional
      />
      <TextField
        control={control}
        name={toPath<string>("firstLot")}
        label={t("fields.firstLot")}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <TextField
        control={control}
        name={toPath<string>("productStatus")}
        label={t("fields.productStatus")}
        hint={t("fields.productStatusHint")}
        isOptional
      />
    </FieldGroup>
  );
}
