import { OptionRow } from "../forms/OptionRow";
import type { Option } from "../Pills";
import { Sheet } from "./Sheet";

export type DescribedOption<Value> = Option<Value> & { description?: string };

type OptionSheetProps<Value> = {
  title: string;
  options: readonly DescribedOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A few fixed options. Choosing one closes the sheet. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { title, options, value, onChange, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
