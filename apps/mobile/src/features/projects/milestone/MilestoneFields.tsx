import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zMilestoneInput } from "@/api";
import { DateField, FieldGroup, TextField, zRequiredDate } from "@/components";

export const milestoneSchema = z.object({
  title: zMilestoneInput.shape.title,
  dueDate: zRequiredDate,
});

type MilestoneFieldsProps = {
  control: Control<z.input<typeof milestoneSchema>, unknown, z.output<typeof milestoneSchema>>;
  isNew?: boolean;
};

export function MilestoneFields({ control, isNew }: MilestoneFieldsProps) {
  const { t } = useTranslation("projects");
  return (
    <FieldGroup>
      <TextField control={control} name="title" label={t("fields.title")} autoFocus={isNew} />
      <DateField control={control} name="dueDate" label={t("fields.dueDate")} />
    </FieldGroup>
  );
}
