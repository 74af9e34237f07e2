import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Chip, Icon, Text } from "@/components";
import { formatNumber } from "@/formatting";
import type { CatalogueMaterial } from "@/offline";
import { formatStockChange } from "../formatStockChange";
import { useWaitingQuantity } from "../useWaitingQuantity";

type StockCardProps = { material: CatalogueMaterial; safetyStock: number | undefined };

export function StockCard({ material, safetyStock = 0 }: StockCardProps) {
  const { t } = useTranslation("stock");
  const { id, onHand, unit, location, archived } = material;
  const waitingQuantity = useWaitingQuantity(id);
  return (
    <Card className="mt-3 gap-1">
      <View className="min-h-5 flex-row items-center justify-between gap-3">
        <Text variant="caption">{t("material.onHand")}</Text>
        {archived && <Chip label={t("material.archived")} />}
        {!archived && onHand < safetyStock && (
          <Chip tone="danger" label={t("material.belowSafetyStock")} />
        )}
      </View>
      <Text variant="figure" numberOfLines={2}>
        {formatNumber(onHand)} <Text color="secondary">{unit}</Text>
      </Text>
      {waitingQuantity ? (
        <Text variant="caption" weight="medium" color="warning">
          {t("material.includesWaiting", { quantity: formatStockChange(waitingQuantity, unit) })}
        </Text>
      ) : null}
      {location ? (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={MapPin} size={16} />
          <Text color="neutral" selectable className="flex-1">
            {location}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
