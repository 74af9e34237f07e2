import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { Button, FieldFrame, IconButton, PickerSheet, Text, type PickedItem } from "@/components";
import { useUserSource } from "@/features/directory";
import type { TopicOutput, TopicValues } from "./topicForm";

export function ParticipantsField({
  control,
}: {
  control: Control<TopicValues, unknown, TopicOutput>;
}) {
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
      focusRef={field.ref}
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
