import { View } from "react-native";
import { z } from "zod";
import { zLongText } from "@/api";
import { Button } from "../Button";
import { TextField } from "../forms/TextField";
import { useAppForm } from "../forms/useAppForm";
import { InlineMessage } from "../InlineMessage";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

const requiredSchema = z.object({ comment: zLongText.trim().min(1) });
const optionalSchema = z.object({ comment: zLongText.trim() });

type CommentSheetProps = {
  title: string;
  /** Says what submitting does, above the field. */
  message?: string;
  fieldLabel: string;
  submitLabel: string;
  isDestructive?: boolean;
  isOptional?: boolean;
  /** When it rejects, the sheet stays open with the message and the typed text. */
  onSubmit: (comment: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for the comment that a rejection, return or void needs. */
export function CommentSheet({
  title,
  message,
  fieldLabel,
  submitLabel,
  isDestructive,
  isOptional,
  onSubmit,
  onClose,
}: CommentSheetProps) {
  const form = useAppForm({
    schema: isOptional ? optionalSchema : requiredSchema,
    defaultValues: { comment: "" },
    save: ({ comment }) => onSubmit(comment),
    onSaved: onClose,
  });
  return (
    <Sheet title={title} isDirty={form.isDirty} onClose={onClose}>
      <View className="gap-3 px-4">
        {message ? <Text color="neutral">{message}</Text> : null}
        <TextField
          control={form.control}
          name="comment"
          label={fieldLabel}
          isOptional={isOptional}
          multiline
        />
        {form.errorMessage ? <InlineMessage text={form.errorMessage} /> : null}
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </Sheet>
  );
}
