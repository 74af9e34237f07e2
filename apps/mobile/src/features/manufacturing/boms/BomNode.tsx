import Boxes from "lucide-react-native/icons/boxes";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { BomLine } from "@/api";
import { Icon, IconButton, IconTile, QueryContent, Text } from "@/components";
import { QuantityColumn } from "@/features/stock";
import { formatQuantity, joinDetails } from "@/formatting";
import { ShowMoreRow } from "../ShowMoreRow";
import { getTreeItem, useBomLevel, type TreeDirection } from "./bomTree";

/** Deeper rows name their level instead, so that their text keeps its width. */
const maxIndentedDepth = 3;

export type TreeState = {
  direction: TreeDirection;
  /** A path joins the line IDs from the root, because one line can occur in several branches. */
  expandedPaths: string[];
  onToggle: (path: string) => void;
  onSelect: (line: BomLine) => void;
};

type BomNodeProps = { line: BomLine; ancestorIds: string[]; tree: TreeState };

export function BomNode({ line, ancestorIds, tree }: BomNodeProps) {
  const { t } = useTranslation("manufacturing");
  const { materialId, code, name, isExpandable } = getTreeItem(line, tree.direction);
  const depth = ancestorIds.length;
  const pathIds = [...ancestorIds, line.id];
  const path = pathIds.join("/");
  const isExpanded = isExpandable && tree.expandedPaths.includes(path);
  const isAssembly = line.hasChildren || tree.direction === "whereUsed";
  return (
    <>
      <View className="flex-row items-center border-b border-separator bg-surface pr-1">
        <Pressable
          role="button"
          aria-expanded={isExpandable ? isExpanded : undefined}
          onPress={() => (isExpandable ? tree.onToggle(path) : tree.onSelect(line))}
          className="min-h-[60px] flex-1 flex-row pl-2 active:bg-tint"
        >
          {ancestorIds.slice(0, maxIndentedDepth).map((id) => (
            <View key={id} className="ml-2 w-2 border-l border-control-border" />
          ))}
          <View className="flex-1 flex-row items-center gap-2 py-3">
            <View className="w-[18px]">
              {isExpandable && <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} />}
            </View>
            <IconTile icon={isAssembly ? Boxes : Package} tone={isAssembly ? "info" : "neutral"} />
            <View className="ml-1 flex-1">
              <Text weight="semibold" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" numberOfLines={2}>
                {joinDetails(
                  code,
                  depth > maxIndentedDepth && t("boms.level", { level: depth + 1 }),
                )}
              </Text>
            </View>
            <View className="max-w-[35%]">
              <QuantityColumn quantity={formatQuantity(line.qtyPer, line.childUnit)} />
            </View>
          </View>
        </Pressable>
        <IconButton
          icon={Ellipsis}
          label={t("boms.lineActions", { name })}
          onPress={() => tree.onSelect(line)}
        />
      </View>
      {isExpanded && <BomLevel materialId={materialId} ancestorIds={pathIds} tree={tree} />}
    </>
  );
}

function BomLevel({ materialId, ...node }: Omit<BomNodeProps, "line"> & { materialId: string }) {
  const query = useBomLevel(materialId, node.tree.direction);
  return (
    <>
      <QueryContent query={query}>
        {(lines) => lines.map((line) => <BomNode key={line.id} line={line} {...node} />)}
      </QueryContent>
      <ShowMoreRow query={query} />
    </>
  );
}
