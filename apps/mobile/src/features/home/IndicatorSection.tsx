import { router } from "expo-router";
import Target from "lucide-react-native/icons/target";
import { useTranslation } from "react-i18next";
import type { Indicator } from "@/api";
import { Callout, NoteRow, QueryContent, Section } from "@/components";
import { IndicatorRow } from "@/features/indicators";
import { useIndicatorCatalogue } from "@/offline";
import { useCurrentUser, useIsAllowed } from "@/session";

const maxRowCount = 5;

export function IndicatorSection() {
  const { t } = useTranslation(["home", "common"]);
  const { departmentId } = useCurrentUser();
  const query = useIndicatorCatalogue();
  const canCreate = useIsAllowed("createIndicator");

  function renderIndicators(indicators: Indicator[]) {
    if (indicators.length > 0) {
      return [
        ...indicators.filter((indicator) => indicator.departmentId === departmentId),
        ...indicators.filter((indicator) => indicator.departmentId !== departmentId),
      ]
        .slice(0, maxRowCount)
        .map((indicator) => <IndicatorRow key={indicator.id} indicator={indicator} />);
    }
    if (!canCreate) return <NoteRow text={t("indicators.empty")} />;
    return (
      <Callout
        icon={Target}
        label={t("indicators.create")}
        onPress={() => router.push("/indicators/new")}
      />
    );
  }

  return (
    <Section
      title={t("indicators.title")}
      action={
        !!query.data?.length && {
          label: t("common:seeAll"),
          accessibleLabel: t("indicators.seeAll"),
          onPress: () => router.push("/indicators"),
        }
      }
    >
      <QueryContent query={query}>{renderIndicators}</QueryContent>
    </Section>
  );
}
