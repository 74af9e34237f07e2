import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { get, useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type { z } from "zod";
import { toApiError, type ApiError } from "@/api";
import { useFormDraft } from "./useFormDraft";

/** Returned by `save` when the user answered a question by going back to the form. */
export const saveCancelled = Symbol("saveCancelled");

type SaveContext = {
  /** Send as a new resource's id. It stays the same across retries, so they make no duplicate. */
  id: string;
  /** Send with a PATCH: the version that the form opened on, and the latest after a conflict. */
  version: number;
};

type AppFormOptions<Input extends FieldValues, Output, Result> = {
  schema: z.ZodType<Output, Input>;
  /** When these change, as after a live update, the fields that the user has not edited follow. */
  defaultValues: NoInfer<Input>;
  /** The current version of the resource that an edit form changes. */
  version?: number;
  /** Keeps unsaved values across restarts under this key. Never set it on a form with a password. */
  draftKey?: string;
  /** When it rejects, the form shows the server's messages and keeps its values. */
  save: (values: Output, context: SaveContext) => Promise<Result | typeof saveCancelled>;
  /** Not called when the user has left the form before the answer, since it usually navigates. */
  onSaved?: (result: Result) => void;
};

/**
 * react-hook-form with zod validation, drafts, and the server's refusals beside their fields. Name
 * each field as the request body does, also a picker (`ownerId`), so that its refusal finds it.
 */
export function useAppForm<Input extends FieldValues, Output, Result>(
  options: AppFormOptions<Input, Output, Result>,
) {
  const { schema, defaultValues, version = 1, draftKey, save, onSaved } = options;
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    values: defaultValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const { removeDraft } = useFormDraft(form, draftKey, defaultValues);
  const [id, setId] = useState(randomUUID);
  const [openedVersion] = useState(version);
  const [hasSeenConflict, setHasSeenConflict] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isLocked = useRef(false);
  const isLeavingAfterSave = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function showRefusal({ code, message, fields = {} }: ApiError) {
    const otherMessages = new Set<string>();
    for (const [path, fieldMessage] of Object.entries(fields)) {
      if (get(form.getValues(), path) === undefined) otherMessages.add(fieldMessage);
      else form.setError(path as Path<Input>, { message: fieldMessage });
    }
    const isShownBesideField = Object.values(fields).includes(message);
    setErrorMessage(
      [...otherMessages].join(" ") || (isShownBesideField ? t("form.checkFields") : message),
    );
    if (code === "version_conflict") setHasSeenConflict(true);
  }

  function markSaved() {
    removeDraft();
    isLeavingAfterSave.current = true;
  }

  async function saveValues(values: Output) {
    try {
      const result = await save(values, { id, version: hasSeenConflict ? version : openedVersion });
      if (result === saveCancelled) return;
      markSaved();
      setId(randomUUID());
      if (isMounted.current) onSaved?.(result);
    } catch (error) {
      showRefusal(toApiError(error));
    }
  }

  function submit() {
    if (isLocked.current) return;
    isLocked.current = true;
    setErrorMessage(undefined);
    void form
      .handleSubmit(saveValues, () => setErrorMessage(t("form.checkFields")))()
      .finally(() => {
        isLocked.current = false;
      });
  }

  return {
    ...form,
    submit,
    errorMessage,
    isSubmitting: form.formState.isSubmitting,
    isDirty: form.formState.isDirty,
    removeDraft,
    /** Removes the draft, and lets the screen close without the discard question. */
    markSaved,
    /** Whether the values have been saved, so that leaving loses nothing. */
    getIsSaved: () => isLeavingAfterSave.current,
    /** Empties the form for the next entry after a save that stays on the screen. */
    startOver: (values: Input = defaultValues) => {
      isLeavingAfterSave.current = false;
      form.reset(values, { keepDirtyValues: false, keepErrors: false, keepIsSubmitted: false });
    },
  };
}

export type AppForm<Input extends FieldValues = FieldValues, Output = Input> = ReturnType<
  typeof useAppForm<Input, Output, unknown>
>;
