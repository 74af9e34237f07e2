import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useController, type FieldValues } from "react-hook-form";
import { z } from "zod";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { Input } from "./Input";

/** The value of a TextListField without its blank rows. Pipe it into the contract's schema. */
export const zTextList = z
  .array(z.string().trim())
  .transform((texts) => texts.filter((text) => text !== ""));

type TextListFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string[]
> & {
  getItemLabel: (index: number) => string;
  getPlaceholder: (index: number) => string;
  addLabel: string;
  maxItemCount: number;
  maxLength: number;
  /** Each item is a numbered paragraph. */
  multiline?: boolean;
};

/** An ordered list of texts. */
export function TextListField<Values extends FieldValues, Output>(
  props: TextListFieldProps<Values, Output>,
) {
  const { control, name, getItemLabel, getPlaceholder, addLabel, maxItemCount, ...rest } = props;
  const { maxLength, multiline, ...frame } = rest;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [addedIndex, setAddedIndex] = useState<number>();
  const texts: string[] = field.value;
  const canAdd = texts.length < maxItemCount;

  function addItem() {
    setAddedIndex(texts.length);
    field.onChange([...texts, ""]);
  }

  return (
    <FieldFrame {...frame} focusRef={field.ref} errorMessage={fieldState.error?.message}>
      {texts.map((text, index) => (
        <Input
          key={index}
          aria-label={getItemLabel(index)}
          placeholder={getPlaceholder(index)}
          value={text}
          maxLength={maxLength}
          autoFocus={index === addedIndex}
          multiline={multiline}
          isCompact
          leading={
            multiline && (
              <Text
                aria-hidden
                variant="control"
                weight="semibold"
                color="primary"
                className="self-start pl-3 pt-2.5"
              >
                {index + 1}
              </Text>
            )
          }
          onChangeText={(typedText) =>
            field.onChange(texts.map((old, oldIndex) => (oldIndex === index ? typedText : old)))
          }
          trailing={
            <IconButton
              icon={X}
              label={t("form.remove", { label: getItemLabel(index) })}
              onPress={() => field.onChange(texts.filter((_, oldIndex) => oldIndex !== index))}
            />
          }
        />
      ))}
      {canAdd && <Button variant="secondary" icon={Plus} label={addLabel} onPress={addItem} />}
    </FieldFrame>
  );
}
