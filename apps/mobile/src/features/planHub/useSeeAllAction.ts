import { useTranslation } from "react-i18next";
import type { ListQuery } from "@/api";

/**
 * Returns a Section's "See all (4)" action, or false for an empty list. The label omits the count
 * when the list has more than one page.
 */
export function useSeeAllAction(
  { data, hasNextPage }: ListQuery<unknown>,
  accessibleLabel: string,
  onPress: () => void,
) {
  const { t } = useTranslation();
  if (!data?.length) return false;
  const label = hasNextPage ? t("seeAll") : t("seeAllCount", { count: data.length });
  return { label, accessibleLabel, onPress };
}
