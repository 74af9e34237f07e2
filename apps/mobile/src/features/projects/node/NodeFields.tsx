import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCompleteList, zNodeInput } from "@/api";
import { DateField, FieldGroup, SelectField, TextField, zRequiredPickId } from "@/components";
import { UserField } from "@/features/directory";
import { useMilestoneSummary } from "../milestone/useMilestoneSummary";

export const nodeSchema = z.object({
  title: zNodeInput.shape.title,
  ownerId: zRequiredPickId,
  milestoneId: z.string().nullable(),
  dueDate: zNodeInput.shape.dueDate
    .unwrap()
    .nullable()
    .transform((date) => date ?? undefined),
});

type NodeFieldsProps = {
  control: Control<z.input<typeof nodeSchema>, unknown, z.output<typeof nodeSchema>>;
  projectId: string;
  /** A new node may omit its due date, which the server then derives. */
  isNew?: boolean;
};

export function NodeFields({ control, projectId, isNew }: NodeFieldsProps) {
  const { t } = useTranslation("projects");
  const milestones = useCompleteList("listMilestones", { id: projectId }).data ?? [];
  const formatSummary = useMilestoneSummary();
  return (
    <FieldGroup>
      <TextField control={control} name="title" label={t("fields.title")} autoFocus={isNew} />
      <UserField control={control} name="ownerId" label={t("fields.owner")} />
      {milestones.length > 0 && (
        <SelectField
          control={control}
          name="milestoneId"
          label={t("fields.milestone")}
          isOptional
          options={milestones.map((milestone) => ({
            value: milestone.id,
            label: milestone.title,
            description: formatSummary(milestone),
          }))}
        />
      )}
      <DateField
        control={control}
        name="dueDate"
        label={t("fields.dueDate")}
        hint={isNew ? t("node.dueDateHint") : undefined}
        isOptional={isNew}
      />
    </FieldGroup>
  );
}
