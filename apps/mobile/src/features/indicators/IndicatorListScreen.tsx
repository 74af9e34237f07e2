import { router } from "expo-router";
import Target from "lucide-react-native/icons/target";
import { useTranslation } from "react-i18next";
import { ListScreen, Section } from "@/components";
import { useDepartmentGroups } from "@/features/directory";
import { useExportAction } from "@/features/spreadsheets";
import { useIndicatorCatalogue } from "@/offline";
import { useIsAllowed } from "@/session";
import { IndicatorRow } from "./IndicatorRow";

export function IndicatorListScreen() {
  const { t } = useTranslation(["indicators", "common"]);
  const catalogue = useIndicatorCatalogue();
  const { groups, search, pills, departmentId } = useDepartmentGroups(catalogue.data);
  const canCreate = useIsAllowed("createIndicator");
  const exportAction = useExportAction("actuals", { departmentId });
  const rows = groups?.flatMap(({ name, items }) =>
    items.map((indicator, index) => ({
      id: indicator.id,
      heading: index === 0 && name,
      indicator,
    })),
  );

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("common:tabs.do")}
      query={{ ...catalogue, data: rows }}
      search={search}
      toolbar={pills}
      menu={[!!catalogue.data?.length && exportAction]}
      create={canCreate && { label: t("new"), onPress: () => router.push("/indicators/new") }}
      empty={{ icon: Target, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={({ heading, indicator }) => (
        <>
          {heading && <Section title={heading} />}
          <IndicatorRow indicator={indicator} />
        </>
      )}
    />
  );
}
