import { useTranslation } from "react-i18next";
import type { Control } from "react-hook-form";
import { zTopicKind } from "@/api";
import { DateField, FieldGroup, Section, SelectField, TextField } from "@/components";
import { DepartmentField, UserField } from "@/features/directory";
import { ParticipantsField } from "./ParticipantsField";
import type { TopicOutput, TopicValues } from "./topicForm";

type TopicFieldsProps = {
  control: Control<TopicValues, unknown, TopicOutput>;
  isNew?: boolean;
  canChooseDepartment?: boolean;
};

export function TopicFields({ control, isNew, canChooseDepartment }: TopicFieldsProps) {
  const { t } = useTranslation("topics");
  return (
    <>
      <FieldGroup>
        <TextField control={control} name="title" label={t("fields.title")} />
        <SelectField
          control={control}
          name="kind"
          label={t("fields.kind")}
          options={zTopicKind.options.map((value) => ({
            value,
            label: t(`kinds.${value}`),
            description: t(`kindDescriptions.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="problemStatement"
          label={t("fields.problem")}
          placeholder={t("fields.problemPlaceholder")}
          multiline
          isOptional
        />
        <DateField control={control} name="dueDate" label={t("fields.dueDate")} />
        {canChooseDepartment && (
          <DepartmentField control={control} name="departmentId" label={t("fields.department")} />
        )}
      </FieldGroup>
      <Section title={t("team.title")}>
        <FieldGroup>
          <UserField control={control} name="ownerId" label={t("roles.owner")} />
          <UserField
            control={control}
            name="reviewerId"
            label={t("roles.reviewer")}
            hint={isNew ? t("fields.reviewerHint") : undefined}
            isOptional={isNew}
          />
          <ParticipantsField control={control} />
        </FieldGroup>
      </Section>
    </>
  );
}
