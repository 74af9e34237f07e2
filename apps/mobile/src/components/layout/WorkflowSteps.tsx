import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import type { Option } from "../Pills";
import { Text } from "../Text";

type WorkflowStepsProps<State> = {
  steps: readonly Option<State>[];
  current: State;
  /** The name of whoever must act, when it is not the user. */
  waitingFor?: string | false;
};

/** The workflow line of a detail header. */
export function WorkflowSteps<State>({ steps, current, waitingFor }: WorkflowStepsProps<State>) {
  const { t } = useTranslation();
  const currentLabel = steps.find((step) => step.value === current)?.label ?? "";
  return (
    <View className="gap-1.5">
      <View
        accessible
        role="group"
        aria-label={t("workflow.currentStep", { step: currentLabel })}
        className="flex-row flex-wrap items-center gap-y-1"
      >
        {steps.map(({ value, label }, index) => (
          <Fragment key={label}>
            {index > 0 && <Icon icon={ChevronRight} color="brand-sky" size={12} />}
            <View
              className={clsx(
                "rounded-full py-1",
                value === current ? "mx-0.5 bg-surface px-2.5" : "px-1",
              )}
            >
              <Text
                variant="caption"
                weight={value === current ? "semibold" : "medium"}
                color={value === current ? "primary" : "info-soft"}
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </View>
          </Fragment>
        ))}
      </View>
      {waitingFor ? (
        <Text variant="caption" color="tint-border" numberOfLines={1} className="px-1">
          {t("workflow.waitingFor", { name: waitingFor })}
        </Text>
      ) : null}
    </View>
  );
}

export function YourTurnChip() {
  const { t } = useTranslation();
  return (
    <View className="pr-2">
      <Chip tone="action" label={t("workflow.yourTurn")} />
    </View>
  );
}
