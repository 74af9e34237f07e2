import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImportAmbiguity } from "@/api";
import { Icon, OptionRow, Section, Text } from "@/components";

type AmbiguityCardProps = {
  ambiguity: ImportAmbiguity;
  value: string | undefined;
  onChange: (value: string) => void;
};

export function AmbiguityCard({ ambiguity, value, onChange }: AmbiguityCardProps) {
  const { t } = useTranslation("spreadsheets");
  const title = t(`questions.${ambiguity.option}`);
  return (
    <Section title={title}>
      <View
        role="radiogroup"
        aria-label={title}
        className="mx-3 overflow-hidden rounded-card border border-border bg-surface"
      >
        <View className="border-b border-warning-border bg-warning-soft px-4 py-3">
          <Text color="warning">{ambiguity.message}</Text>
        </View>
        {ambiguity.choices.map((choice) => (
          <OptionRow
            key={choice.value}
            label={choice.label}
            leading={
              choice.value === value ? (
                <Icon icon={CircleDot} color="primary" />
              ) : (
                <Icon icon={Circle} />
              )
            }
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </Section>
  );
}
