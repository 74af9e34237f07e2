import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PickerSheet, useAction } from "@/components";
import { useUserSource } from "@/features/directory";

/** Returns the action that asks for a new owner, and the sheet that the screen must render. */
export function useReassignment(
  saveOwner: (ownerId: string) => Promise<unknown>,
  filter?: Parameters<typeof useUserSource>[0],
) {
  const { t } = useTranslation("projects");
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
        title={t("reassignment.title")}
        selectedIds={[]}
        onClose={() => setIsOpen(false)}
        onPick={({ id, label }) => {
          setIsOpen(false);
          run(() => saveOwner(id), { successMessage: t("reassignment.success", { name: label }) });
        }}
      />
    ),
  };
}
