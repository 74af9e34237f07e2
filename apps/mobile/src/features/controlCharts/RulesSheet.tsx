import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSetControlChartRulesMutation, zControlChartRulesInput, type ControlChart } from "@/api";
import {
  Button,
  CheckRow,
  InlineMessage,
  Sheet,
  Text,
  useAppForm,
  useFeedback,
} from "@/components";
import { joinDetails } from "@/formatting";
import { getRuleNumber, ruleNames } from "./nelsonRules";

/** Explains the eight Nelson rules, and lets a user who manages the template choose among them. */
export function RulesSheet({ chart, onClose }: { chart: ControlChart; onClose: () => void }) {
  const { t } = useTranslation("controlCharts", { keyPrefix: "rules" });
  const { showToast } = useFeedback();
  const [setRules] = useSetControlChartRulesMutation();
  const form = useAppForm({
    schema: zControlChartRulesInput,
    defaultValues: { fieldKey: chart.field.key, rules: chart.rules },
    save: (controlChartRulesInput) =>
      setRules({ id: chart.outputId, controlChartRulesInput }).unwrap(),
    onSaved: () => {
      showToast(t("saved"));
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: "rules" });
  const isEditable = chart.allowedActions.includes("choose_rules");

  return (
    <Sheet title={t("title")} isDirty={form.isDirty} onClose={onClose}>
      <Text color="neutral" className="px-4 pb-2">
        {t("introduction")}
      </Text>
      {ruleNames.map((name) => {
        const number = getRuleNumber(name);
        const isChecked = field.value.includes(number);
        const toggleRule = () =>
          field.onChange(
            isChecked ? field.value.filter((other) => other !== number) : [...field.value, number],
          );
        return (
          <CheckRow
            key={name}
            label={t(`${name}.name`)}
            subtitle={joinDetails(t("number", { number }), t(`${name}.cause`))}
            isChecked={isChecked}
            {...(isEditable && { onChange: toggleRule, onPress: toggleRule })}
          />
        );
      })}
      {isEditable && (
        <View className="gap-3 px-4 pt-3">
          {form.errorMessage ? <InlineMessage text={form.errorMessage} /> : null}
          <Button label={t("save")} isLoading={form.isSubmitting} onPress={form.submit} />
        </View>
      )}
    </Sheet>
  );
}
