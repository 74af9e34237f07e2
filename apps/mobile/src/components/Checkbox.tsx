import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { Pressable } from "react-native";
import { Icon } from "./Icon";

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  /** Without it the box only shows its state. */
  onChange?: (isChecked: boolean) => void;
};

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={!onChange}
      onPress={() => onChange?.(!isChecked)}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? "success" : "secondary"}
        size={22}
      />
    </Pressable>
  );
}
