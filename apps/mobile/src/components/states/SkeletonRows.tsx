import { useTranslation } from "react-i18next";
import { View } from "react-native";

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 border-b border-separator bg-surface px-4 py-3"
        >
          <View className="h-9 w-9 rounded-control bg-separator" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-3/5 rounded-full bg-border" />
            <View className="h-2.5 w-2/5 rounded-full bg-separator" />
          </View>
        </View>
      ))}
    </View>
  );
}
