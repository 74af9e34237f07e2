import { useNavigation } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import type { AppForm } from "../forms/useAppForm";
import { goBack } from "../layout/navigation";
import type { MenuAction } from "./ActionSheet";
import { useAction } from "./useAction";

type DeleteActionOptions = {
  label: string;
  question: string;
  message: string;
  successMessage?: string;
  deleteResource: () => Promise<unknown>;
  /** The screen's edit form, whose unsaved values are deleted with the resource. */
  form?: Pick<AppForm, "markSaved">;
};

/** Returns the menu action that confirms, deletes the screen's resource and navigates back. */
export function useDeleteAction(options: DeleteActionOptions): MenuAction {
  const { label, question, message, successMessage, deleteResource, form } = options;
  const { t } = useTranslation();
  const { run } = useAction();
  const navigation = useNavigation();

  async function deleteAndLeave() {
    await deleteResource();
    form?.markSaved();
    if (navigation.isFocused()) goBack();
  }

  return {
    label,
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      run(deleteAndLeave, {
        confirmation: { title: question, message, confirmLabel: t("delete"), isDestructive: true },
        successMessage,
      }),
  };
}
