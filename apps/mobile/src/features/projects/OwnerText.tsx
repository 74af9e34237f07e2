import { useTranslation } from "react-i18next";
import type { UserSummary } from "@/api";
import { Text } from "@/components";

/** The owner's name, or "Unassigned". It can be nested in a caption. */
export function OwnerText({ owner, unassigned }: { owner: UserSummary; unassigned: boolean }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color={unassigned ? "warning" : "secondary"}>
      {unassigned ? t("unassigned") : owner.displayName}
    </Text>
  );
}
