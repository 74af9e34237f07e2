import { useTranslation } from "react-i18next";
import { useController } from "react-hook-form";
import { FieldGroup, NumberField, TextField } from "@/components";
import { ScanButton } from "@/features/scan";
import { BarcodeFields } from "./BarcodeFields";
import type { MaterialControl } from "./materialSchema";

export function MaterialFields({ control, isNew }: { control: MaterialControl; isNew?: boolean }) {
  const { t } = useTranslation("stock");
  return (
    <>
      <FieldGroup>
        <CodeField control={control} />
        <TextField control={control} name="name" label={t("material.name")} />
        <TextField
          control={control}
          name="unit"
          label={t("material.unit")}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="location" label={t("material.location")} isOptional />
        {isNew && (
          <NumberField
            control={control}
            name="openingStock"
            label={t("material.openingStock")}
            isInteger
            isOptional
          />
        )}
      </FieldGroup>
      <FieldGroup>
        <BarcodeFields control={control} />
      </FieldGroup>
      <FieldGroup>
        <NumberField
          control={control}
          name="leadTimeWeeks"
          label={t("material.leadTime")}
          unit={t("material.weeks")}
          isInteger
        />
        <NumberField control={control} name="safetyStock" label={t("material.safetyStock")} />
        <NumberField
          control={control}
          name="lotMultiple"
          label={t("material.lotMultiple")}
          hint={t("material.lotMultipleHint")}
        />
      </FieldGroup>
    </>
  );
}

function CodeField({ control }: { control: MaterialControl }) {
  const { t } = useTranslation("stock");
  const { field } = useController({ control, name: "code" });
  return (
    <TextField
      control={control}
      name="code"
      label={t("material.code")}
      autoCapitalize="characters"
      autoCorrect={false}
      trailing={<ScanButton onScan={field.onChange} />}
    />
  );
}
