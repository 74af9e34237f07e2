import { useTranslation } from "react-i18next";
import type { Control } from "react-hook-form";
import { z } from "zod";
import { zTitle, zTopicTaskType } from "@/api";
import {
  DateField,
  FieldGroup,
  SelectField,
  TextField,
  zRequiredDate,
  zRequiredPickId,
} from "@/components";
import { UserField } from "@/features/directory";

export const taskSchema = z.object({
  title: zTitle,
  type: zTopicTaskType.nullable().pipe(zTopicTaskType),
  ownerId: zRequiredPickId,
  dueDate: zRequiredDate,
});

type TaskFieldsProps = {
  control: Control<z.input<typeof taskSchema>, unknown, z.output<typeof taskSchema>>;
  canChooseOwner: boolean;
};

export function TaskFields({ control, canChooseOwner }: TaskFieldsProps) {
  const { t } = useTranslation("topics");
  return (
    <FieldGroup>
      <TextField control={control} name="title" label={t("tasks.name")} />
      <SelectField
        control={control}
        name="type"
        label={t("tasks.type")}
        options={zTopicTaskType.options.map((value) => ({
          value,
          label: t(`tasks.types.${value}`),
          description: t(`tasks.typeDescriptions.${value}`),
        }))}
      />
      {canChooseOwner && <UserField control={control} name="ownerId" label={t("roles.owner")} />}
      <DateField control={control} name="dueDate" label={t("fields.dueDate")} />
    </FieldGroup>
  );
}
