import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { zTopicKind } from "@/api";
import {
  Button,
  DateField,
  FieldFrame,
  FieldGroup,
  IconButton,
  PickerSheet,
  Section,
  SelectField,
  Text,
  TextField,
  type PickedItem,
} from "@/components";
import { DepartmentField, UserField, useUserSource } from "@/features/directory";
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

function ParticipantsField({ control }: Pick<TopicFieldsProps, "control">) {
  const { t } = useTranslation(["topics", "common"]);
  const { field, fieldState } = useController({ control, name: "participantIds" });
  const users = useUserSource();
  const [isPicking, setIsPicking] = useState(false);
  const selectedIds = field.value.map((user) => user.id);
  const toggleUser = (user: PickedItem) =>
    field.onChange(
      selectedIds.includes(user.id)
        ? field.value.filter(({ id }) => id !== user.id)
        : [...field.value, user],
    );

  return (
    <FieldFrame
      label={t("fields.participants")}
      errorMessage={fieldState.error?.message}
      isOptional
    >
      {field.value.map((user) => (
        <View key={user.id} className="flex-row items-center rounded-control bg-separator pl-3">
          <Text variant="control" numberOfLines={1} className="flex-1">
            {user.label}
          </Text>
          <IconButton
            icon={X}
            label={t("common:form.remove", { label: user.label })}
            onPress={() => toggleUser(user)}
          />
        </View>
      ))}
      <Button
        variant="secondary"
        icon={UserPlus}
        label={t("fields.addParticipants")}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          {...users}
          title={t("fields.participants")}
          selectedIds={selectedIds}
          onPick={toggleUser}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
