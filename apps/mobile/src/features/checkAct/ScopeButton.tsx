import Building from "lucide-react-native/icons/building";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCompleteList, type Department } from "@/api";
import { HeaderButton, OptionRow, QueryContent, Sheet } from "@/components";

type ScopeButtonProps = {
  /** Undefined selects every department. */
  value: Department | undefined;
  onChange: (department: Department | undefined) => void;
};

function DepartmentOptions({ value, onChange }: ScopeButtonProps) {
  const { t } = useTranslation("checkAct");
  const query = useCompleteList("listDepartments", {});
  return (
    <>
      <OptionRow
        label={t("allDepartments")}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      <QueryContent query={query}>
        {(departments) =>
          departments.map((department) => (
            <OptionRow
              key={department.id}
              label={department.name}
              isSelected={department.id === value?.id}
              onPress={() => onChange(department)}
            />
          ))
        }
      </QueryContent>
    </>
  );
}

export function ScopeButton({ value, onChange }: ScopeButtonProps) {
  const { t } = useTranslation("checkAct");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton icon={Building} label={t("chooseScope")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t("scopeTitle")} onClose={() => setIsOpen(false)}>
          <DepartmentOptions
            value={value}
            onChange={(department) => {
              setIsOpen(false);
              onChange(department);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
