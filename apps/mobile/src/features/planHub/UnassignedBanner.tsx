import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { Banner } from "@/components";
import { openNodeList } from "@/features/projects";

/** Leads to a deactivated user's open nodes, when the current user may reassign any of them. */
export function UnassignedBanner() {
  const { t } = useTranslation(["planHub", "common"]);
  const nodes = usePagedList("listNodes", { unassigned: true }).data;
  if (!nodes?.some(({ allowedActions }) => allowedActions.includes("reassign"))) return null;
  return (
    <Banner
      icon={UserX}
      text={t("unassigned")}
      action={{ label: t("common:sync.view"), onPress: () => openNodeList({}, "unassigned") }}
    />
  );
}
