import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSetControlChartRulesMutation, zControlChartRulesInput, type ControlChart } from "@/api";
import {
  Button,
  Checkbox,
  InlineMessage,
  Sheet,
  Text,
  useAppForm,
  useFeedback,
} from "@/components";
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

  function toggleRule(rule: number, isChecked: boolean) {
    field.onChange(
      isChecked ? [...field.value, rule] : field.value.filter((other) => other !== rule),
    );
  }

  return (
    <Sheet title={t("title")} onClose={onClose}>
      <Text color="neutral" className="px-4 pb-2">
        {t("introduction")}
      </Text>
      {ruleNames.map((name) => (
        <View
          key={name}
          className="flex-row items-center gap-1 border-b border-separator py-1.5 pl-1.5 pr-4"
        >
          <Checkbox
            label={t(`${name}.name`)}
            isChecked={field.value.includes(getRuleNumber(name))}
            onChange={
              isEditable ? (isChecked) => toggleRule(getRuleNumber(name), isChecked) : undefined
            }
          />
          <View className="flex-1">
            <Text weight="medium">{`${getRuleNumber(name)}. ${t(`${name}.name`)}`}</Text>
            <Text variant="caption">{t(`${name}.cause`)}</Text>
          </View>
        </View>
      ))}
      {isEditable && (
        <View className="gap-3 px-4 pt-3">
          {form.errorMessage ? <InlineMessage text={form.errorMessage} /> : null}
          <Button label={t("save")} isLoading={form.isSubmitting} onPress={form.submit} />
        </View>
      )}
    </Sheet>
  );
}
