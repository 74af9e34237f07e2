import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ControlChart } from "@/api";
import { FigureCard, IconButton, Sheet, Text } from "@/components";
import {
  describeCapability,
  hasPreliminaryIndices,
  indexNames,
  listCapabilityFigures,
} from "./capability";

export function CapabilityCard({ chart }: { chart: ControlChart }) {
  const { t } = useTranslation("controlCharts", { keyPrefix: "capability" });
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const figures = listCapabilityFigures(chart).map(({ tone, ...figure }) => ({
    ...figure,
    color: tone,
  }));
  return (
    <>
      <FigureCard figures={figures} className="mt-2" />
      <View className="flex-row items-center pl-4 pr-2">
        <View className="flex-1 py-2">
          {hasPreliminaryIndices(chart) && (
            <Text variant="caption" weight="semibold" color="warning">
              {t("preliminary")}
            </Text>
          )}
          <Text variant="caption">{describeCapability(chart)}</Text>
        </View>
        <IconButton
          icon={Info}
          color="primary"
          label={t("explain")}
          onPress={() => setIsExplanationOpen(true)}
        />
      </View>
      {isExplanationOpen && (
        <Sheet title={t("title")} onClose={() => setIsExplanationOpen(false)}>
          <View className="gap-3 px-4">
            {indexNames.map((name) => (
              <View key={name} accessible>
                <Text weight="semibold">{t(`${name}.name`)}</Text>
                <Text color="neutral">{t(`${name}.meaning`)}</Text>
              </View>
            ))}
            <View className="rounded-control bg-tint p-3">
              <Text color="primary">{t("scale")}</Text>
            </View>
          </View>
        </Sheet>
      )}
    </>
  );
}
