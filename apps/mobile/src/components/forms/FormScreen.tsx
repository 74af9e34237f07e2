import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import type { ButtonProps } from "../Button";
import { Card } from "../Card";
import { ActionBar } from "../layout/ActionBar";
import { Screen, type ScreenProps } from "../layout/Screen";
import { KeyboardForm } from "./KeyboardForm";
import type { AppForm } from "./useAppForm";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

type FormScreenProps = Omit<ScreenProps, "footer"> & {
  form: Pick<
    AppForm,
    "submit" | "errorMessage" | "isSubmitting" | "isDirty" | "getIsSaved" | "removeDraft"
  >;
  /** Named for its effect, such as "Create project". */
  submitLabel: string;
  disabledReason?: string | false;
  secondaryAction?: ButtonProps | false;
};

/** The screen of every form. It asks before typed values are discarded. Its children are FieldGroups. */
export function FormScreen({
  form,
  submitLabel,
  disabledReason,
  secondaryAction,
  children,
  ...screen
}: PropsWithChildren<FormScreenProps>) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.getIsSaved()) return navigation.dispatch(data.action);
    confirmDiscard(() => {
      form.removeDraft();
      navigation.dispatch(data.action);
    });
  });

  return (
    <Screen {...screen}>
      <KeyboardForm
        footer={
          <ActionBar
            primary={{ label: submitLabel, onPress: form.submit, isLoading: form.isSubmitting }}
            secondary={secondaryAction}
            disabledReason={disabledReason}
            errorMessage={form.errorMessage}
          />
        }
      >
        <View className="gap-2 py-3">{children}</View>
      </KeyboardForm>
    </Screen>
  );
}

/** A card of related fields. */
export function FieldGroup({ children }: PropsWithChildren) {
  return <Card className="gap-4">{children}</Card>;
}
