import { router } from "expo-router";
import Boxes from "lucide-react-native/icons/boxes";
import ListTree from "lucide-react-native/icons/list-tree";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { IconTile, ListScreen, Row, useSearch } from "@/components";
import { useExportAction, useImportAction } from "@/features/spreadsheets";
import { joinDetails } from "@/formatting";
import { useIsAllowed } from "@/session";

export function BomListScreen() {
  const { t } = useTranslation("manufacturing");
  const search = useSearch();
  const products = usePagedList("listBomProducts", { query: search.query });
  const canCreate = useIsAllowed("createBomLine");
  const importAction = useImportAction("bom-lines");
  const exportAction = useExportAction("bom-lines");
  return (
    <ListScreen
      title={t("boms.title")}
      subtitle={t("title")}
      query={products}
      search={search}
      menu={[importAction, exportAction]}
      create={canCreate && { label: t("boms.new"), onPress: () => router.push("/bom-lines/new") }}
      empty={{ icon: ListTree, title: t("boms.emptyTitle"), message: t("boms.emptyMessage") }}
      getKey={(product) => product.materialId}
      renderItem={({ materialId, itemCode, itemName, componentCount, hasParents }) => (
        <Row
          leading={<IconTile icon={Boxes} />}
          title={itemName}
          subtitle={joinDetails(
            itemCode,
            t("boms.componentCount", { count: componentCount }),
            hasParents && t("boms.subassembly"),
          )}
          onPress={() => router.push(`/boms/${materialId}`)}
        />
      )}
    />
  );
}
