import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ControlChart } from "@/api";
import { HeaderButton, OptionSheet } from "@/components";

/** A header button that opens the chart of another field of the same template. */
export function FieldSwitch({ chart }: { chart: ControlChart }) {
  const { t } = useTranslation("controlCharts");
  const [isOpen, setIsOpen] = useState(false);
  if (chart.numberFields.length < 2) return null;
  return (
    <>
      <HeaderButton
        icon={ArrowLeftRight}
        label={t("switchField")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("chooseField")}
          options={chart.numberFields.map(({ key, label, unit }) => ({
            value: key,
            label,
            description: unit,
          }))}
          value={chart.field.key}
          onChange={(fieldKey) => router.setParams({ fieldKey })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
