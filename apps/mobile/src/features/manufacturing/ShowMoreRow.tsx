import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListQuery } from "@/api";
import { TextButton } from "@/components";

/** Loads the next page of a list that is nested in another. */
export function ShowMoreRow({ query }: { query: ListQuery<unknown> }) {
  const { t } = useTranslation("manufacturing");
  if (!query.hasNextPage) return null;
  return (
    <View className="items-center border-b border-separator bg-surface">
      <TextButton label={t("showMore")} onPress={query.fetchNextPage} />
    </View>
  );
}
