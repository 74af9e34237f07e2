import { router, useLocalSearchParams } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Package from "lucide-react-native/icons/package";
import Printer from "lucide-react-native/icons/printer";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListScreen, Row, useSearch, type ScreenProps } from "@/components";
import { useExportAction, useImportAction } from "@/features/spreadsheets";
import { formatNumber, joinDetails } from "@/formatting";
import { useMaterial, useMaterialSearch } from "@/offline";
import { useIsAllowed } from "@/session";
import { useLabelPrinter } from "../labels/useLabelPrinter";
import { QuantityColumn } from "../QuantityColumn";

/** Lists the offline catalogue, so it needs no connection and its search needs no debounce. */
export function MaterialList({ isArchived, ...screen }: ScreenProps & { isArchived: boolean }) {
  const { t } = useTranslation("stock");
  const parameters = useLocalSearchParams<{ search?: string }>();
  const search = useSearch();
  const searchText = useDeferredValue(search.text.trim()) || undefined;
  const materials = useMaterialSearch(searchText, isArchived);
  const canCreate = useIsAllowed("createMaterial");
  const printLabels = useLabelPrinter();
  const importAction = useImportAction("materials");
  const exportAction = useExportAction("materials", { query: searchText });
  const matches = materials.data ?? [];
  const count = matches.length;

  return (
    <ListScreen
      {...screen}
      subtitle={
        count > 0 ? t("materialCount", { count, total: formatNumber(count) }) : screen.subtitle
      }
      query={materials}
      search={{ ...search, query: searchText }}
      isSearchOpen={parameters.search !== undefined}
      create={
        canCreate &&
        !isArchived && { label: t("material.new"), onPress: () => router.push("/materials/new") }
      }
      menu={[
        count > 0 && {
          label: t("labels.printList"),
          icon: Printer,
          onPress: () => printLabels(matches),
        },
        importAction,
        !isArchived && exportAction,
      ]}
      empty={
        isArchived
          ? { icon: Archive, title: t("noArchivedTitle"), message: t("noArchivedMessage") }
          : { icon: Package, title: t("emptyTitle"), message: t("emptyMessage") }
      }
      renderItem={({ id }) => <MaterialRow id={id} />}
    />
  );
}

function MaterialRow({ id }: { id: string }) {
  const material = useMaterial(id);
  if (!material) return null;
  const { name, code, location, archived, onHand, unit } = material;
  return (
    <Row
      leading={archived ? <IconTile icon={Archive} tone="neutral" /> : <IconTile icon={Package} />}
      title={name}
      subtitle={joinDetails(code, location)}
      trailing={
        <QuantityColumn
          quantity={formatNumber(onHand)}
          color={onHand === 0 ? "secondary" : "text"}
          caption={unit}
        />
      }
      onPress={() => router.push(`/materials/${id}`)}
    />
  );
}
