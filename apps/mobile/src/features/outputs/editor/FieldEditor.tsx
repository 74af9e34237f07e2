import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Icon, IconButton, IconTile, Row, useFeedback } from "@/components";
import { describeField, iconsByFieldType } from "../fieldPresentation";
import { FieldProperties } from "./FieldProperties";
import { newFieldValues, toFieldInput, type OutputControl } from "./outputForm";

type FieldEditorProps = {
  control: OutputControl;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
};

/** One template field as a summary row that expands. It starts expanded while it has no label. */
export function FieldEditor({ control, index, isLast, onMove, onRemove }: FieldEditorProps) {
  const { t } = useTranslation("outputs");
  const { confirm } = useFeedback();
  const name = `templateFields.${index}` as const;
  // A removed field's value is undefined for one render before its editor unmounts.
  const field = { ...newFieldValues, ...useWatch({ control, name }) };
  const hasError = !!useFormState({ control, name }).errors.templateFields?.[index];
  const [isExpanded, setIsExpanded] = useState(field.label === "");
  // Set as state, so that the editor stays expanded once the error has been corrected.
  if (hasError && !isExpanded) setIsExpanded(true);
  const isSaved = field.key !== "";

  async function confirmRemoval() {
    const isConfirmed =
      !isSaved ||
      (await confirm({
        title: t("editor.removeQuestion", { label: field.label }),
        message: t("editor.removeMessage"),
        confirmLabel: t("editor.remove"),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove();
  }

  return (
    <View className="mx-3 overflow-hidden rounded-card border border-border bg-surface">
      <Row
        leading={<IconTile icon={iconsByFieldType[field.type]} />}
        title={field.label.trim() || t("editor.unnamedField")}
        subtitle={describeField(toFieldInput(field))}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <View className="gap-4 px-4 pb-2 pt-4">
            <FieldProperties control={control} name={name} type={field.type} isSaved={isSaved} />
          </View>
          <View className="flex-row border-t border-separator px-2 py-1">
            <IconButton
              icon={ArrowUp}
              label={t("editor.moveUp")}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t("editor.moveDown")}
              isDisabled={isLast}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon={Trash}
              color="danger"
              label={t("editor.remove")}
              className="ml-auto"
              onPress={() => void confirmRemoval()}
            />
          </View>
        </>
      )}
    </View>
  );
}
