import Big from "big.js";
import Boxes from "lucide-react-native/icons/boxes";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { skipToken, usePagedList, type MrpDemand, type MrpItemDetail } from "@/api";
import { Chip, IconTile, Row, Section } from "@/components";
import { QuantityColumn } from "@/features/stock";
import { formatNumber, formatPeriodName, joinDetails } from "@/formatting";
import { ShowMoreRow } from "../ShowMoreRow";
import { openMrpItem } from "./openMrpItem";

/** The parents whose orders cause the item's gross requirement. */
export function Demands({ detail: { run, item, demands } }: { detail: MrpItemDetail }) {
  const { t } = useTranslation("manufacturing");
  const pagedDemands = usePagedList(
    "listMrpDemands",
    demands.nextCursor ? { id: run.id, materialId: item.materialId } : skipToken,
  );

  function describeDemand({ periods, qtyPer }: MrpDemand) {
    const parentQuantity = periods.reduce((sum, week) => sum.plus(week.parentQuantity), new Big(0));
    return t(periods.length > 1 ? "mrp.demandInWeeks" : "mrp.demandInWeek", {
      quantity: formatNumber(parentQuantity.toNumber()),
      week: periods[0] ? formatPeriodName(periods[0].periodKey).toLowerCase() : "",
      weekCount: periods.length,
      qtyPer: formatNumber(qtyPer),
    });
  }

  if (demands.items.length === 0) return null;
  return (
    <Section title={t("mrp.neededFor")}>
      {(pagedDemands.data ?? demands.items).map((demand) => (
        <Row
          key={demand.parent.materialId}
          leading={<IconTile icon={Boxes} />}
          title={demand.parent.itemName}
          subtitle={describeDemand(demand)}
          trailing={<QuantityColumn quantity={formatNumber(demand.totalQuantity)} />}
          hasChevron
          onPress={() => openMrpItem(run, demand.parent.materialId)}
        />
      ))}
      <ShowMoreRow query={pagedDemands} />
    </Section>
  );
}

export function Components({ detail: { run, components } }: { detail: MrpItemDetail }) {
  const { t } = useTranslation("manufacturing");
  if (components.length === 0) return null;
  return (
    <Section title={t("boms.components")}>
      {components.map(({ item, qtyPer }) => (
        <Row
          key={item.materialId}
          leading={<IconTile icon={Package} tone="neutral" />}
          title={item.itemName}
          subtitle={joinDetails(
            t("mrp.each", { quantity: formatNumber(qtyPer) }),
            t("mrp.onHandQuantity", { quantity: formatNumber(item.onHand) }),
          )}
          trailing={item.isShort && <Chip tone="danger" label={t("mrp.short")} />}
          hasChevron
          onPress={() => openMrpItem(run, item.materialId)}
        />
      ))}
    </Section>
  );
}
