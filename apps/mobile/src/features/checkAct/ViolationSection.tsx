import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { ViolatingField } from "@/api";
import { Row, Section } from "@/components";
import { describeViolation, ViolationIcon } from "@/features/controlCharts";
import { joinDetails, useDates } from "@/formatting";

export function ViolationSection({ violations }: { violations: ViolatingField[] }) {
  const { t } = useTranslation("checkAct");
  const dates = useDates();
  if (violations.length === 0) return null;
  return (
    <Section title={t("signals.title")}>
      {violations.map((violation) => {
        const { outputId, outputTitle, field, enteredAt } = violation;
        return (
          <Row
            key={`${outputId}/${field.key}`}
            title={joinDetails(field.label, outputTitle)}
            subtitle={joinDetails(describeViolation(violation), dates.formatDateTime(enteredAt))}
            leading={<ViolationIcon violation={violation} />}
            onPress={() =>
              router.push({
                pathname: `/outputs/${outputId}/chart`,
                params: { fieldKey: field.key },
              })
            }
          />
        );
      })}
    </Section>
  );
}
