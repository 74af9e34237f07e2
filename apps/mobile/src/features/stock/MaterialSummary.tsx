import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile, Text } from "@/components";
import { formatNumber, joinDetails } from "@/formatting";
import type { CatalogueMaterial } from "@/offline";

/** Names a material and its stock, above a form that changes the stock. */
export function MaterialSummary({ material }: { material: CatalogueMaterial }) {
  const { t } = useTranslation("stock");
  const { name, code, location, archived, onHand, unit } = material;
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={Package} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(code, location, archived && t("material.archived"))}
        </Text>
      </View>
      <View accessible className="max-w-[45%] items-end">
        <Text
          variant={onHand < 1_000_000 ? "figure" : "control"}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatNumber(onHand)}
        </Text>
        <Text variant="caption" numberOfLines={2} className="max-w-24 text-right">
          {t("material.unitOnHand", { unit })}
        </Text>
      </View>
    </View>
  );
}
