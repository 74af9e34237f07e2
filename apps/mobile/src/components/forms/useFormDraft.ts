import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useStore } from "react-redux";
import { draftRemoved, draftSaved } from "@/offline/draftSlice";
import type { RootState } from "@/store/types";

/** Restores the form's draft on mount and stores each change. It does nothing without draftKey. */
export function useFormDraft<Input extends FieldValues, Output>(
  { reset, getValues, subscribe }: UseFormReturn<Input, unknown, Output>,
  draftKey: string | undefined,
  defaultValues: Input,
) {
  const store = useStore<RootState>();

  useEffect(() => {
    const draft = draftKey && store.getState().drafts[draftKey];
    if (draft) {
      reset(
        { ...getValues(), ...copyValues(draft) },
        { keepDefaultValues: true, keepDirtyValues: false },
      );
    }
  }, [draftKey, getValues, reset, store]);

  // useForm reports new defaults as changes. Resubscribing around them keeps them out of the draft.
  const defaultValuesJson = JSON.stringify(defaultValues);
  useEffect(() => {
    if (!draftKey) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        if (name) store.dispatch(draftSaved({ draftKey, values: copyValues(values) }));
      },
    });
  }, [draftKey, defaultValuesJson, store, subscribe]);

  return {
    removeDraft: () => {
      if (draftKey) store.dispatch(draftRemoved(draftKey));
    },
  };
}

/** The store freezes its state, and react-hook-form mutates its values. */
function copyValues(values: FieldValues): FieldValues {
  return JSON.parse(JSON.stringify(values)) as FieldValues;
}
