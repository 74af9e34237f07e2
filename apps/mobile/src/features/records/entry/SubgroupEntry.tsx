import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { useWatch } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";
import { FieldFrame, NumberField } from "@/components";
import { parseNumberText } from "@/formatting";
import { LimitBar } from "../LimitBar";
import { isOutOfSpec } from "../limits";
import { DeviationWarning } from "./DeviationWarning";
import type { FieldEntryProps } from "./fieldEntryProps";
import { listTextInputNames } from "./recordForm";
import { useLimitsAside } from "./useLimitsAside";

/** Below this window width, at the default text size, half a card cuts off a reading. */
const minTwoColumnWidth = 360;

export function SubgroupEntry({ control, field, reviewNotice }: FieldEntryProps) {
  const { t } = useTranslation("records");
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= minTwoColumnWidth;
  const names = listTextInputNames(field);
  const readings = useWatch({ control, name: names }).map((text) => parseNumberText(text ?? ""));
  return (
    <FieldFrame label={field.label} aside={useLimitsAside(field, field.unit)}>
      <View className="-mx-1 flex-row flex-wrap">
        {names.map((name, index) => (
          <View key={name} className={clsx("p-1", hasTwoColumns ? "w-1/2" : "w-full")}>
            <NumberField
              control={control}
              name={name}
              label={t("entry.reading", { number: index + 1 })}
              aria-label={t("entry.readingOfField", { label: field.label, number: index + 1 })}
              status={isOutOfSpec(field, readings[index]) ? "warning" : undefined}
              className="pr-0"
              isLarge
              allowsNegative
            />
          </View>
        ))}
      </View>
      <LimitBar limits={field} readings={readings.filter((reading) => reading !== undefined)} />
      <DeviationWarning field={field} value={readings} reviewNotice={reviewNotice} />
    </FieldFrame>
  );
}
