import { router } from "expo-router";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import ListTree from "lucide-react-native/icons/list-tree";
import Package from "lucide-react-native/icons/package";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDeleteBomLineMutation, type BomLine } from "@/api";
import { useAction, type MenuAction } from "@/components";
import { useIsAllowed } from "@/session";
import { getTreeItem, type TreeDirection } from "./bomTree";

export function useBomLineActions(direction: TreeDirection) {
  const { t } = useTranslation("manufacturing");
  const [deleteBomLine] = useDeleteBomLineMutation();
  const deletion = useAction();
  const canCreate = useIsAllowed("createBomLine");

  const confirmRemoval = ({ id, childItemName, parentItemName }: BomLine) =>
    deletion.run(() => deleteBomLine({ id }).unwrap(), {
      confirmation: {
        title: t("boms.removeQuestion", { name: childItemName }),
        message: t("boms.removeMessage", { parent: parentItemName }),
        confirmLabel: t("boms.removeConfirm"),
        isDestructive: true,
      },
    });

  return function listLineActions(line: BomLine): MenuAction[] {
    const { materialId } = getTreeItem(line, direction);
    const isComponent = direction === "components";
    return [
      (line.hasChildren || !isComponent) && {
        label: t("boms.showComponents"),
        icon: ListTree,
        onPress: () => router.push(`/boms/${materialId}`),
      },
      {
        label: t("boms.showWhereUsed"),
        icon: CornerLeftUp,
        onPress: () => router.push(`/boms/${materialId}?direction=whereUsed`),
      },
      {
        label: t("openMaterial"),
        icon: Package,
        onPress: () => router.push(`/materials/${materialId}`),
      },
      canCreate &&
        isComponent && {
          label: t("boms.addBelow"),
          icon: Plus,
          onPress: () => router.push(`/bom-lines/new?parentMaterialId=${materialId}`),
        },
      line.allowedActions.includes("edit") && {
        label: t("boms.edit"),
        icon: Pencil,
        onPress: () => router.push(`/bom-lines/${line.id}`),
      },
      line.allowedActions.includes("delete") && {
        label: t("boms.remove"),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmRemoval(line),
      },
    ].filter((action) => action !== false);
  };
}
