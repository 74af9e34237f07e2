import { useRef } from "react";
import { View } from "react-native";
import { Button, Sheet } from "@/components";
import type { DatePickerProps } from "@/services/types";

export function BrowserDatePicker({ title, value, onPick, onCancel }: DatePickerProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <Sheet title={title} onClose={onCancel}>
      <View className="gap-3 px-4">
        <input
          ref={input}
          type="date"
          aria-label="Date"
          defaultValue={value}
          style={{ fontSize: 16, padding: 12 }}
        />
        <Button label="Done" onPress={() => onPick(input.current?.value || value)} />
      </View>
    </Sheet>
  );
}
