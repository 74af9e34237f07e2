import { router, useLocalSearchParams } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Network from "lucide-react-native/icons/network";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";
import { useApiQuery, type Query } from "@/api";
import { ActionBar, IconTile, QueryGate, Row, ScrollScreen, Section, ValueRow } from "@/components";
import { History } from "@/features/history";
import { formatQuantity } from "@/formatting";
import type { CatalogueMaterial } from "@/offline";
import { RecentMoves } from "../moves/RecentMoves";
import { useMaterialQuery } from "../useMaterialQuery";
import { StockCard } from "./StockCard";
import { useMaterialMenu } from "./useMaterialMenu";

export function MaterialScreen() {
  const { t } = useTranslation("stock");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMaterialQuery(id);
  return (
    <QueryGate query={query} title={t("material.title")}>
      {(material) => <MaterialDetail material={material} query={query} />}
    </QueryGate>
  );
}

type MaterialDetailProps = { material: CatalogueMaterial; query: Query<unknown> };

function MaterialDetail({ material, query }: MaterialDetailProps) {
  const { t } = useTranslation("stock");
  const { id, name, code, unit, barcodes } = material;
  // The catalogue lacks the planning values and the allowed actions.
  const details = useApiQuery("getMaterial", { id }).data;
  const menu = useMaterialMenu(material, details);

  return (
    <ScrollScreen
      title={name}
      subtitle={code}
      query={query}
      menu={menu}
      footer={
        <ActionBar
          primary={{
            label: t("booking.title"),
            icon: ArrowDownUp,
            onPress: () => router.push(`/materials/${id}/book`),
          }}
        />
      }
    >
      <StockCard material={material} safetyStock={details?.safetyStock} />
      <RecentMoves materialId={id} />
      {barcodes.length > 0 && (
        <Section title={t("material.details")}>
          <ValueRow label={t("barcodes.title")} value={barcodes.join("\n")} />
        </Section>
      )}
      <Section title={t("material.planning")}>
        {details && (
          <>
            <ValueRow
              label={t("material.leadTime")}
              value={t("material.weekCount", { count: details.leadTimeWeeks })}
            />
            <ValueRow
              label={t("material.safetyStock")}
              value={formatQuantity(details.safetyStock, unit)}
            />
            <ValueRow
              label={t("material.lotMultiple")}
              value={formatQuantity(details.lotMultiple, unit)}
            />
          </>
        )}
        <Row
          leading={<IconTile icon={Network} />}
          title={t("material.bom")}
          onPress={() => router.push(`/boms/${id}`)}
        />
        <Row
          leading={<IconTile icon={Truck} />}
          title={t("material.orders")}
          onPress={() => router.push(`/orders?materialId=${id}`)}
        />
      </Section>
      <History refType="material" refId={id} />
    </ScrollScreen>
  );
}
