import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PickerSheet, useAction } from "@/components";
import { useUserSource, type UserFilter } from "./UserField";

/** Returns the action that asks for a new owner or reviewer, and the sheet that the screen must render. */
export function useReassignment(
  saveAssignee: (userId: string) => Promise<unknown>,
  { filter, title }: { filter?: UserFilter; title?: string } = {},
) {
  const { t } = useTranslation("directory");
  const source = useUserSource(filter);
  const { run, isRunning } = useAction();
  const [isOpen, setIsOpen] = useState(false);

  return {
    action: {
      label: t("reassignment.action"),
      icon: UserRoundPen,
      isLoading: isRunning,
      onPress: () => setIsOpen(true),
    },
    sheet: isOpen && (
      <PickerSheet
        {...source}
        title={title ?? t("reassignment.title")}
        selectedIds={[]}
        onClose={() => setIsOpen(false)}
        onPick={({ id, label }) => {
          setIsOpen(false);
          run(() => saveAssignee(id), {
            successMessage: t("reassignment.success", { name: label }),
          });
        }}
      />
    ),
  };
}
