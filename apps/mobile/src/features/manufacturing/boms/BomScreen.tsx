import { router, useLocalSearchParams } from "expo-router";
import ListTree from "lucide-react-native/icons/list-tree";
import Package from "lucide-react-native/icons/package";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery, type BomLine, type Material } from "@/api";
import { ActionSheet, ListScreen, Pills, QueryGate } from "@/components";
import { useExportAction, useImportAction } from "@/features/spreadsheets";
import { joinDetails } from "@/formatting";
import { useIsAllowed } from "@/session";
import { BomNode, type TreeState } from "./BomNode";
import { getTreeItem, useBomLevel, type TreeDirection } from "./bomTree";
import { useBomLineActions } from "./useBomLineActions";

const directions = ["components", "whereUsed"] as const;

export function BomScreen() {
  const { t } = useTranslation("manufacturing");
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  const query = useApiQuery("getMaterial", { id: materialId });
  return (
    <QueryGate query={query} title={t("boms.one")}>
      {(material) => <BomTree material={material} />}
    </QueryGate>
  );
}

function BomTree({ material }: { material: Material }) {
  const { t } = useTranslation("manufacturing");
  const params = useLocalSearchParams<{ direction?: TreeDirection }>();
  const direction = params.direction === "whereUsed" ? "whereUsed" : "components";
  const lines = useBomLevel(material.id, direction);
  // Rows are recycled while scrolling, so they cannot hold their own expansion.
  const [expandedPaths, setExpandedPaths] = useState<string[]>([]);
  const [selectedLine, setSelectedLine] = useState<BomLine>();
  const listLineActions = useBomLineActions(direction);
  const canCreate = useIsAllowed("createBomLine");
  const importAction = useImportAction("bom-lines");
  const exportAction = useExportAction("bom-lines", { materialId: material.id });

  const tree: TreeState = {
    direction,
    expandedPaths,
    onSelect: setSelectedLine,
    onToggle: (path) =>
      setExpandedPaths((paths) =>
        paths.includes(path) ? paths.filter((other) => other !== path) : [...paths, path],
      ),
  };

  return (
    <>
      <ListScreen
        title={material.name}
        subtitle={joinDetails(material.code, t("boms.one"))}
        query={lines}
        menu={[
          {
            label: t("openMaterial"),
            icon: Package,
            onPress: () => router.push(`/materials/${material.id}`),
          },
          importAction,
          exportAction,
        ]}
        toolbar={
          <Pills
            options={directions.map((value) => ({ value, label: t(`boms.${value}`) }))}
            value={direction}
            onChange={(value) => router.setParams({ direction: value })}
          />
        }
        create={
          canCreate &&
          direction === "components" && {
            label: t("boms.add"),
            onPress: () => router.push(`/bom-lines/new?parentMaterialId=${material.id}`),
          }
        }
        empty={{ icon: ListTree, ...t(`boms.empty.${direction}`, { returnObjects: true }) }}
        renderItem={(line) => <BomNode line={line} ancestorIds={[]} tree={tree} />}
      />
      {selectedLine && (
        <ActionSheet
          title={getTreeItem(selectedLine, direction).name}
          actions={listLineActions(selectedLine)}
          onClose={() => setSelectedLine(undefined)}
        />
      )}
    </>
  );
}
