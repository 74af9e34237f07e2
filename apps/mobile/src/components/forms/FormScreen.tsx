import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ButtonProps } from "../Button";
import { Card } from "../Card";
import { ActionBar } from "../layout/ActionBar";
import { Screen, type ScreenProps } from "../layout/Screen";
import { useFeedback } from "../overlays/FeedbackProvider";
import { KeyboardForm } from "./KeyboardForm";
import type { AppForm } from "./useAppForm";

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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();

  const confirmDiscard = () =>
    confirm({
      title: t("form.discardTitle"),
      message: t("form.discardMessage"),
      confirmLabel: t("form.discard"),
      cancelLabel: t("form.keepEditing"),
      isDestructive: true,
    });

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.getIsSaved()) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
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
