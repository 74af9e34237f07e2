import PackageSearch from "lucide-react-native/icons/package-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useController } from "react-hook-form";
import { zChangeType } from "@/api";
import {
  FieldGroup,
  IconButton,
  PickerSheet,
  Section,
  SelectField,
  TextField,
  TextListField,
} from "@/components";
import { DepartmentField } from "@/features/directory";
import { useMaterialSource } from "@/features/stock";
import type { ChangeFieldsProps } from "./changeForm";
import { ChangePointFields } from "./ChangePointFields";

export function ChangeFields({ control }: ChangeFieldsProps) {
  const { t } = useTranslation("changes");
  return (
    <>
      <FieldGroup>
        <TextField control={control} name="title" label={t("fields.title")} />
        <SelectField
          control={control}
          name="type"
          label={t("fields.type")}
          options={zChangeType.options.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
        <ProductField control={control} />
        <TextField
          control={control}
          name="element"
          label={t("fields.element")}
          hint={t("fields.elementHint")}
        />
        <TextField
          control={control}
          name="description"
          label={t("fields.description")}
          placeholder={t("fields.descriptionPlaceholder")}
          multiline
          isOptional
        />
        <DepartmentField
          control={control}
          name="departmentId"
          label={t("fields.department")}
          hint={t("fields.departmentHint")}
        />
      </FieldGroup>
      <Section title={t("changePoint.title")}>
        <ChangePointFields control={control} />
      </Section>
      <FieldGroup>
        <TextListField
          control={control}
          name="checklistTitles"
          label={t("checklist.title")}
          hint={t("checklist.hint")}
          getItemLabel={(index) => t("checklist.item", { number: index + 1 })}
          getPlaceholder={() => t("checklist.placeholder")}
          addLabel={t("checklist.add")}
          maxItemCount={50}
          maxLength={200}
          isOptional
        />
      </FieldGroup>
    </>
  );
}

/** Free text, because a product need not be stocked. Picking a material keeps its spelling uniform. */
function ProductField({ control }: ChangeFieldsProps) {
  const { t } = useTranslation("changes");
  const { field } = useController({ control, name: "productRef" });
  const materials = useMaterialSource();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <TextField
        control={control}
        name="productRef"
        label={t("fields.product")}
        trailing={
          <IconButton
            icon={PackageSearch}
            label={t("fields.pickProduct")}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <PickerSheet
          {...materials}
          title={t("fields.product")}
          selectedIds={[]}
          onClose={() => setIsPicking(false)}
          onPick={(_picked, material) => {
            field.onChange(material.name);
            setIsPicking(false);
          }}
        />
      )}
    </>
  );
}
