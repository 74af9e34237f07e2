import i18next from "i18next";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zProjectInput } from "@/api";
import { DateField, FieldGroup, TextField, zRequiredDate, zRequiredPickId } from "@/components";
import { DepartmentField, UserField } from "@/features/directory";
import { useHasPlantWideAccess } from "@/session";

export const projectSchema = z
  .object({
    title: zProjectInput.shape.title,
    ownerId: zRequiredPickId,
    departmentId: zRequiredPickId,
    startDate: zRequiredDate,
    dueDate: zRequiredDate,
  })
  .refine(({ startDate, dueDate }) => startDate <= dueDate, {
    path: ["dueDate"],
    error: () => i18next.t("projects:project.dueBeforeStart"),
  });

export const projectOwnerFilter = { excludedRole: "member" } as const;

type ProjectFieldsProps = {
  control: Control<z.input<typeof projectSchema>, unknown, z.output<typeof projectSchema>>;
  isNew?: boolean;
};

export function ProjectFields({ control, isNew }: ProjectFieldsProps) {
  const { t } = useTranslation("projects");
  const canChooseDepartment = useHasPlantWideAccess();
  return (
    <>
      <FieldGroup>
        <TextField control={control} name="title" label={t("fields.title")} autoFocus={isNew} />
        <UserField
          control={control}
          name="ownerId"
          label={t("fields.owner")}
          hint={t("project.ownerHint")}
          filter={projectOwnerFilter}
        />
        {canChooseDepartment && (
          <DepartmentField control={control} name="departmentId" label={t("fields.department")} />
        )}
      </FieldGroup>
      <FieldGroup>
        <DateField control={control} name="startDate" label={t("fields.startDate")} />
        <DateField control={control} name="dueDate" label={t("fields.dueDate")} />
      </FieldGroup>
    </>
  );
}
