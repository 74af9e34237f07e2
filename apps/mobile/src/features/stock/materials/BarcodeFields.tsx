import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useController, useFieldArray, useFormState } from "react-hook-form";
import { View } from "react-native";
import { Button, FieldFrame, IconButton, Input } from "@/components";
import { ScanButton } from "@/features/scan";
import type { MaterialControl } from "./materialSchema";

export function BarcodeFields({ control }: { control: MaterialControl }) {
  const { t } = useTranslation("stock");
  const { fields, append, remove } = useFieldArray({ control, name: "barcodes" });
  const error = useFormState({ control, name: "barcodes" }).errors.barcodes;
  return (
    <FieldFrame
      label={t("barcodes.title")}
      hint={t("barcodes.hint")}
      errorMessage={error?.message ?? error?.root?.message}
      isOptional
    >
      {fields.map(({ id }, index) => (
        <BarcodeRow key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t("barcodes.add")}
        onPress={() => append({ text: "" })}
      />
    </FieldFrame>
  );
}

type BarcodeRowProps = { control: MaterialControl; index: number; onRemove: () => void };

function BarcodeRow({ control, index, onRemove }: BarcodeRowProps) {
  const { t } = useTranslation("stock");
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: `barcodes.${index}.text` });
  const number = index + 1;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Input
          aria-label={t("barcodes.item", { number })}
          value={value}
          onChangeText={onChange}
          status={fieldState.error && "error"}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={<ScanButton onScan={onChange} />}
        />
      </View>
      <IconButton
        icon={Trash}
        label={t("barcodes.remove", { number })}
        className="-mr-2"
        onPress={onRemove}
      />
    </View>
  );
}
