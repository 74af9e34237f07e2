import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { DepartmentPerformance } from "@/api";
import { IconButton, Text } from "@/components";
import { colors } from "@/theme/tokens";
import { describeDepartment, series, type DepartmentPlotProps } from "./departmentSeries";
import { formatPercent } from "./formatPercent";

const maxPageSize = 5;

/** Returns the page that holds index. Page sizes differ by at most 1, and endIndex is exclusive. */
function findPageBounds(index: number, count: number) {
  const pageCount = Math.ceil(count / maxPageSize);
  const pageIndex = Math.floor((index * pageCount) / count);
  return {
    startIndex: Math.ceil((pageIndex * count) / pageCount),
    endIndex: Math.ceil(((pageIndex + 1) * count) / pageCount),
  };
}

/** Horizontal bars, in pages, so that the selected department's figures stay in view below them. */
export function DepartmentBarList({ departments, selected, onSelect }: DepartmentPlotProps) {
  const { t } = useTranslation("monitoring");
  const count = departments.length;
  const { startIndex, endIndex } = findPageBounds(departments.indexOf(selected), count);
  const selectIndex = (index: number) => onSelect(departments[index]?.departmentId);

  return (
    <View className="-mx-2">
      {count > maxPageSize && (
        <View className="flex-row items-center justify-between">
          <IconButton
            icon={ChevronLeft}
            label={t("previousPage")}
            isDisabled={startIndex === 0}
            onPress={() => selectIndex(startIndex - 1)}
          />
          <Text variant="caption">
            {t("pageRange", { first: startIndex + 1, last: endIndex, count })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t("nextPage")}
            isDisabled={endIndex === count}
            onPress={() => selectIndex(endIndex)}
          />
        </View>
      )}
      {departments.slice(startIndex, endIndex).map((department) => (
        <Pressable
          key={department.departmentId}
          role="radio"
          aria-checked={department === selected}
          aria-label={describeDepartment(department)}
          onPress={() => onSelect(department.departmentId)}
          className={clsx(
            "min-h-11 flex-row items-center gap-3 rounded-control px-2 py-1.5 active:opacity-70",
            department === selected && "bg-tint",
          )}
        >
          <Text
            weight={department === selected ? "semibold" : "regular"}
            numberOfLines={2}
            className="w-2/5"
          >
            {department.departmentName}
          </Text>
          <DepartmentBars department={department} />
        </Pressable>
      ))}
    </View>
  );
}

function DepartmentBars({ department }: { department: DepartmentPerformance }) {
  return (
    <View className="flex-1">
      {series.map(({ field, color }) => (
        <View key={field} className="flex-row items-center gap-1">
          <View className="h-2 flex-1 overflow-hidden rounded-full bg-border">
            <View
              className="h-full rounded-full"
              style={{ width: `${department[field] ?? 0}%`, backgroundColor: colors[color] }}
            />
          </View>
          <Text
            variant="caption"
            color="neutral"
            maxFontSizeMultiplier={1.2}
            className="min-w-10 text-right"
          >
            {formatPercent(department[field])}
          </Text>
        </View>
      ))}
    </View>
  );
}
