import { useTranslation } from "react-i18next";
import type { PickedItem } from "@/components";
import { toPickedMaterial } from "@/features/stock";
import { useMaterial } from "@/offline";

/** Returns the picker value of a material. It keeps an ID that the catalogue does not hold yet. */
export function usePickedMaterial(id: string | undefined): PickedItem | undefined {
  const { t } = useTranslation("records");
  const material = useMaterial(id);
  if (!id) return undefined;
  return material ? toPickedMaterial(material) : { id, label: t("material") };
}
