import Building from "lucide-react-native/icons/building";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HeaderButton, PickerSheet, type PickedItem } from "@/components";
import { useDepartmentSource } from "@/features/directory";
import { useHasPlantWideAccess } from "@/session";

type ChangeDepartmentButtonProps = {
  selectedId: string | undefined;
  onPick: (department: PickedItem) => void;
};

/** A header button for users who may view every department. It renders nothing for others. */
export function ChangeDepartmentButton({ selectedId, onPick }: ChangeDepartmentButtonProps) {
  const { t } = useTranslation("projects");
  const hasPlantWideAccess = useHasPlantWideAccess();
  const source = useDepartmentSource();
  const [isOpen, setIsOpen] = useState(false);
  if (!hasPlantWideAccess) return null;
  return (
    <>
      <HeaderButton
        icon={Building}
        label={t("teamBoard.changeDepartment")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...source}
          title={t("fields.department")}
          selectedIds={selectedId ? [selectedId] : []}
          onClose={() => setIsOpen(false)}
          onPick={(department) => {
            setIsOpen(false);
            onPick(department);
          }}
        />
      )}
    </>
  );
}
