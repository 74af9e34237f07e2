import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { useUpdateMaterialMutation, type Material } from "@/api";
import { useAction, type HeaderProps } from "@/components";
import type { CatalogueMaterial } from "@/offline";
import { useLabelPrinter } from "../labels/useLabelPrinter";

/** Without details, as when offline, only the label can be printed. */
export function useMaterialMenu(
  material: CatalogueMaterial,
  details: Material | undefined,
): HeaderProps["menu"] {
  const { t } = useTranslation("stock");
  const [updateMaterial] = useUpdateMaterialMutation();
  const action = useAction();
  const printLabels = useLabelPrinter();
  const printAction = {
    label: t("labels.printOne"),
    icon: Printer,
    onPress: () => printLabels([material]),
  };
  if (!details) return [printAction];

  const { id, code, version, allowedActions } = details;
  const setArchived = (archived: boolean) =>
    updateMaterial({ id, materialPatch: { version, archived } }).unwrap();
  const confirmation = {
    title: t("material.archiveQuestion", { code }),
    message: t("material.archiveMessage"),
    confirmLabel: t("material.archiveConfirm"),
  };

  return [
    allowedActions.includes("count") && {
      label: t("count.title"),
      icon: ClipboardCheck,
      onPress: () => router.push(`/materials/${id}/count`),
    },
    printAction,
    allowedActions.includes("edit") && {
      label: t("material.edit"),
      icon: Pencil,
      onPress: () => router.push(`/materials/${id}/edit`),
    },
    allowedActions.includes("archive") && {
      label: t("material.archive"),
      icon: Archive,
      onPress: () =>
        action.run(() => setArchived(true), {
          confirmation,
          successMessage: t("material.archiveDone"),
        }),
    },
    allowedActions.includes("restore") && {
      label: t("material.restore"),
      icon: ArchiveRestore,
      onPress: () =>
        action.run(() => setArchived(false), { successMessage: t("material.restoreDone") }),
    },
  ];
}
