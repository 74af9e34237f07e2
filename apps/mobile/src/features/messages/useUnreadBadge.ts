import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api";

const maxBadgeCount = 99;

/** Returns the options that put the unread count on the Messages tab. */
export function useUnreadBadge() {
  const { t } = useTranslation("messages");
  const count = useApiQuery("getUnreadMessageCount", undefined).data?.total;
  if (!count) return undefined;
  return {
    tabBarBadge: count > maxBadgeCount ? `${maxBadgeCount}+` : count,
    tabBarAccessibilityLabel: t("tabLabel", { count }),
  };
}
