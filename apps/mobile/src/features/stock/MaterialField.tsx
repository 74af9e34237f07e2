import { useTranslation } from "react-i18next";
import type { FieldValues } from "react-hook-form";
import {
  PickerField,
  type PickedItem,
  type PickerFieldProps,
  type PickerSource,
} from "@/components";
import { joinDetails } from "@/formatting";
import { useMaterialSearch, type CatalogueMaterial } from "@/offline";

export function toPickedMaterial(
  material: Pick<CatalogueMaterial, "id" | "code" | "name">,
): PickedItem {
  return { id: material.id, label: joinDetails(material.code, material.name) };
}

/** The active materials of the offline catalogue, for a PickerField or PickerSheet. */
export function useMaterialSource(): PickerSource<CatalogueMaterial> {
  const { t } = useTranslation("stock");
  return {
    useItems: useMaterialSearch,
    toOption: (material) => ({ ...toPickedMaterial(material), description: material.location }),
    emptyText: t("noMaterials"),
  };
}

export function MaterialField<Values extends FieldValues, Output>(
  field: PickerFieldProps<Values, Output>,
) {
  return <PickerField {...field} source={useMaterialSource()} />;
}
