import CheckCheck from "lucide-react-native/icons/check-check";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { ListScreen } from "@/components";
import { PendingActionRow } from "./PendingActionRow";

export function YourTurnScreen() {
  const { t } = useTranslation("home");
  const actions = usePagedList("listPendingActions", {});
  return (
    <ListScreen
      title={t("yourTurn.title")}
      subtitle={t("yourTurn.subtitle")}
      query={actions}
      getKey={(action) => action.refId}
      empty={{
        icon: CheckCheck,
        title: t("yourTurn.emptyTitle"),
        message: t("yourTurn.emptyMessage"),
      }}
      renderItem={(action) => <PendingActionRow action={action} />}
    />
  );
}
