import Target from "lucide-react-native/icons/target";
import { useTranslation } from "react-i18next";
import { usePagedList, type Indicator } from "@/api";
import { ListScreen, QueryGate } from "@/components";
import { ActualRow } from "./ActualRow";
import { openActualForm } from "./openActualForm";
import { useIndicator } from "./useIndicator";

export function ActualListScreen() {
  const { t } = useTranslation("indicators");
  return (
    <QueryGate query={useIndicator()} title={t("actuals.title")}>
      {(indicator) => <ActualList indicator={indicator} />}
    </QueryGate>
  );
}

function ActualList({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation("indicators");
  const { id, name, allowedActions } = indicator;
  return (
    <ListScreen
      title={t("actuals.title")}
      subtitle={name}
      query={usePagedList("listIndicatorActuals", { id, includeReplaced: true })}
      create={
        allowedActions.includes("enterActual") && {
          label: t("actuals.add"),
          onPress: () => openActualForm(id),
        }
      }
      empty={{ icon: Target, title: t("actuals.emptyTitle"), message: t("actuals.empty") }}
      renderItem={(actual) => <ActualRow actual={actual} indicator={indicator} />}
    />
  );
}
