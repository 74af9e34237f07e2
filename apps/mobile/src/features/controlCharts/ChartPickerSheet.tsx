import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { PickerSheet } from "@/components";
import { formatLimits } from "@/features/records";
import { joinDetails } from "@/formatting";
import { useTemplateCatalogue } from "@/offline";

/** Returns the number fields of every active template that match all words of `searchText`. */
function useChartFields(searchText: string | undefined) {
  const catalogue = useTemplateCatalogue();
  const words = searchText?.toLowerCase().split(/\s+/) ?? [];
  const data = catalogue.data?.flatMap((template) =>
    template.templateFields
      .filter(({ type, label }) => {
        const text = `${label} ${template.title}`.toLowerCase();
        return type === "number" && words.every((word) => text.includes(word));
      })
      .map((field) => ({ template, field })),
  );
  return { ...catalogue, data };
}

/** A searchable list of every field that has a control chart. */
export function ChartPickerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("controlCharts");
  return (
    <PickerSheet
      title={t("chooseField")}
      useItems={useChartFields}
      toOption={({ template, field }) => ({
        id: `${template.id}/${field.key}`,
        label: field.label,
        description: joinDetails(template.title, formatLimits(field, field.unit)),
      })}
      emptyText={t("noFields")}
      selectedIds={[]}
      onPick={(_picked, { template, field }) => {
        onClose();
        router.push(`/outputs/${template.id}/chart?fieldKey=${field.key}`);
      }}
      onClose={onClose}
    />
  );
}
