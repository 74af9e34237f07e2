import ClockAlert from "lucide-react-native/icons/clock-alert";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import type { MrpItem, MrpRun } from "@/api";
import { IconTile, Row } from "@/components";
import { QuantityColumn } from "@/features/stock";
import { formatNumber, formatPeriod, formatQuantity, joinDetails, useDates } from "@/formatting";
import { openMrpItem } from "./openMrpItem";

export function MrpItemRow({ run, item }: { run: MrpRun; item: MrpItem }) {
  const { t } = useTranslation("manufacturing");
  const { today } = useDates();
  const { firstReleasePeriodKey, isLate, isShort } = item;
  const releaseText = firstReleasePeriodKey
    ? t("mrp.orderIn", { week: formatPeriod(firstReleasePeriodKey, today).toLowerCase() })
    : t("mrp.covered");
  return (
    <Row
      leading={
        <IconTile icon={isLate ? ClockAlert : Package} tone={isLate ? "danger" : "neutral"} />
      }
      title={item.itemName}
      subtitle={joinDetails(
        item.itemCode,
        t("mrp.onHandQuantity", { quantity: formatNumber(item.onHand) }),
      )}
      trailing={
        <QuantityColumn
          quantity={formatQuantity(item.totalNetRequirement, item.unit)}
          color={isShort ? "danger-strong" : undefined}
          caption={isLate ? t("mrp.late") : releaseText}
          captionColor={isLate ? "danger" : undefined}
        />
      }
      hasChevron
      onPress={() => openMrpItem(run, item.materialId)}
    />
  );
}
