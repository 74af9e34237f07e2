import ListFilter from "lucide-react-native/icons/list-filter";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, IconButton, Pills } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { countConditions, type RecordFilter } from "./recordFilter";
import { RecordFilterSheet } from "./RecordFilterSheet";
import { useFilterItems } from "./useFilterItems";

type RecordFilterBarProps = { filter: RecordFilter; onChange: (filter: RecordFilter) => void };

/** Pills for the common filters, the button of the filter sheet, and a summary of what is set. */
export function RecordFilterBar({ filter, onChange }: RecordFilterBarProps) {
  const { t } = useTranslation(["records", "common"]);
  const dates = useDates();
  const items = useFilterItems(filter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { verdict, awaitingReview, mine, ...scope } = filter;

  const presets: { label: string; value: RecordFilter }[] = [
    { label: t("common:all"), value: {} },
    { label: t("list.mine"), value: { mine: true } },
    { label: t("verdicts.out_of_spec"), value: { verdict: "out_of_spec" } },
    { label: t("list.inReview"), value: { awaitingReview: true } },
  ];
  const preset = presets.find(
    ({ value }) =>
      value.verdict === verdict && value.awaitingReview === awaitingReview && value.mine === mine,
  )?.value;
  const hasSummary = !preset || countConditions(scope) > 0;
  const summary = joinDetails(
    items.outputId?.label,
    scope.lot && t("lotNamed", { lot: scope.lot }),
    items.materialId?.label,
    items.departmentId?.label,
    scope.from && t("filter.fromDate", { date: dates.formatDate(scope.from) }),
    scope.to && t("filter.toDate", { date: dates.formatDate(scope.to) }),
    verdict && t(`verdicts.${verdict}`),
    awaitingReview && t("awaitingReview"),
    mine && t("filter.mine"),
  );

  return (
    <>
      <View className="flex-row bg-surface">
        <View className="z-10 justify-center border-b border-separator bg-surface pl-1">
          <IconButton
            icon={ListFilter}
            label={t("filter.title")}
            color="primary"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
        <View className="-ml-4 flex-1">
          <Pills
            options={presets}
            value={preset}
            onChange={(value) => onChange({ ...scope, ...value })}
          />
        </View>
      </View>
      {hasSummary && (
        <Banner
          icon={ListFilter}
          tone="info"
          text={summary}
          action={{ label: t("filter.clear"), onPress: () => onChange({}) }}
        />
      )}
      {isSheetOpen && (
        <RecordFilterSheet
          filter={filter}
          items={items}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
