import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateField, FieldGroup, TextField } from "@/components";
import { ScanButton } from "@/features/scan";
import type { ChangeFieldsProps } from "./changeForm";

/** The fields that stay editable after approval. */
export function ChangePointFields({ control }: ChangeFieldsProps) {
  const { t } = useTranslation("changes");
  const { field: firstLot } = useController({ control, name: "firstLot" });
  return (
    <FieldGroup>
      <DateField
        control={control}
        name="effectiveDate"
        label={t("fields.effectiveDate")}
        isOptional
      />
      <TextField
        control={control}
        name="firstLot"
        label={t("fields.firstLot")}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
        trailing={<ScanButton onScan={firstLot.onChange} />}
      />
      <TextField
        control={control}
        name="productStatus"
        label={t("fields.productStatus")}
        hint={t("fields.productStatusHint")}
        isOptional
      />
    </FieldGroup>
  );
}
