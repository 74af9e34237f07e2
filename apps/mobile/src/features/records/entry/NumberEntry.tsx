import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Icon, NumberField } from "@/components";
import { parseNumberText } from "@/formatting";
import { LimitBar } from "../LimitBar";
import { hasNumberLimits, isOutOfSpec, listReadings } from "../limits";
import { DeviationWarning } from "./DeviationWarning";
import type { FieldEntryProps } from "./fieldEntryProps";
import { getTextInputName } from "./recordForm";
import { useLimitsAside } from "./useLimitsAside";

export function NumberEntry({ control, field, reviewNotice }: FieldEntryProps) {
  const { t } = useTranslation("records");
  const name = getTextInputName(field);
  const reading = parseNumberText(useWatch({ control, name }) ?? "");
  const hasFailed = isOutOfSpec(field, reading);
  const hasPassed = reading !== undefined && hasNumberLimits(field) && !hasFailed;
  return (
    <NumberField
      control={control}
      name={name}
      label={field.label}
      aside={useLimitsAside(field)}
      unit={field.unit}
      status={hasFailed ? "warning" : undefined}
      isLarge
      allowsNegative
      trailing={
        hasPassed && (
          <View accessible role="img" aria-label={t("verdicts.in_spec")}>
            <Icon icon={CircleCheck} color="success" />
          </View>
        )
      }
      below={
        <>
          <LimitBar limits={field} readings={listReadings(reading)} />
          <DeviationWarning field={field} value={reading} reviewNotice={reviewNotice} />
        </>
      }
    />
  );
}
