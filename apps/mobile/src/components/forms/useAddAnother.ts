import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { AppForm } from "./useAppForm";

/** Gives a FormScreen a second submit button, "Add another", after which the form stays open. */
export function useAddAnother() {
  const { t } = useTranslation();
  const isRequested = useRef(false);

  function getScreenProps<Form extends Pick<AppForm, "submit" | "isSubmitting">>(form: Form) {
    function submitForm(staysOpen: boolean) {
      isRequested.current = staysOpen;
      form.submit();
    }
    return {
      form: { ...form, submit: () => submitForm(false) },
      secondaryAction: {
        label: t("form.addAnother"),
        isDisabled: form.isSubmitting,
        onPress: () => submitForm(true),
      },
    };
  }

  return { getScreenProps, getIsRequested: () => isRequested.current };
}
