import { useTranslation } from "react-i18next";
import type { ListQuery } from "@/api";

/** "See all (4)", or "See all" when the total is beyond the first page. It is false for an empty list. */
export function useSeeAllLabel({ data, hasNextPage }: ListQuery<unknown>): string | false {
  const { t } = useTranslation();
  if (!data?.length) return false;
  return hasNextPage ? t("seeAll") : t("seeAllCount", { count: data.length });
}
