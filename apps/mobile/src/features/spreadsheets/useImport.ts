import { useEffect, useRef, useState } from "react";
import {
  api,
  createClientError,
  toApiError,
  toThrowable,
  zImportResult,
  type ImportAmbiguity,
  type ImportResult,
  type ImportType,
} from "@/api";
import { operations } from "@/api/generated/operations";
import { useFileTransfer } from "@/features/files";
import type { LocalFile } from "@/services/types";
import { useAppDispatch } from "@/store/hooks";
import { toFormParts, type ImportOptions } from "./importOptions";
import { responseTimeoutMs } from "./useWorkbookDownload";

type ImportStep = "file" | "columns" | "preview" | "done";

type ImportRequest = { file: LocalFile; options: ImportOptions; nextStep: ImportStep };

type ImportState = {
  step: ImportStep;
  /** The latest request. Its nextStep is "done" when it commits. */
  request?: ImportRequest;
  result?: ImportResult;
  /** The server omits an answered ambiguity; it is kept here so that the answer can be changed. */
  ambiguities: ImportAmbiguity[];
  /** Present while the request runs. */
  uploadPercent?: number;
  errorMessage?: string;
};

/** The state of one import. The server keeps none, so each request sends the file and all options. */
export function useImport(type: ImportType, planType: string | undefined) {
  const dispatch = useAppDispatch();
  const { pickFile, uploadFile } = useFileTransfer();
  const [state, setState] = useState<ImportState>({ step: "file", ambiguities: [] });
  const previewController = useRef<AbortController>(undefined);
  const updateState = (changes: Partial<ImportState>) =>
    setState((current) => ({ ...current, ...changes }));

  useEffect(() => () => previewController.current?.abort(), []);

  async function sendRequest(request: ImportRequest) {
    const { file, options, nextStep } = request;
    const isDryRun = nextStep !== "done";
    previewController.current?.abort();
    previewController.current = isDryRun ? new AbortController() : undefined;
    const signal = previewController.current?.signal;
    updateState({ request, uploadPercent: 0, errorMessage: undefined });
    try {
      const body = await uploadFile(file, toFormParts({ ...options, planType }), {
        path: `/imports/${type}?dryRun=${isDryRun}`,
        signal,
        responseTimeoutMs,
        onProgress: (uploadPercent) => updateState({ uploadPercent }),
      });
      if (signal?.aborted) return;
      const result = zImportResult.safeParse(body).data;
      if (!result) throw toThrowable(createClientError("invalid_response"));
      if (!isDryRun) dispatch(api.util.invalidateTags([...operations.importSpreadsheet.tags]));
      setState(({ ambiguities }) => ({
        step: nextStep,
        request,
        result,
        ambiguities: [
          ...ambiguities.filter(({ option }) => options[option] !== undefined),
          ...result.ambiguities.filter(({ option }) => options[option] === undefined),
        ],
      }));
    } catch (error) {
      if (signal?.aborted) return;
      updateState({ uploadPercent: undefined, errorMessage: toApiError(error).message });
    }
  }

  async function chooseFile() {
    const file = await pickFile("document");
    if (!file) return;
    setState({ step: "file", ambiguities: [] });
    await sendRequest({ file, options: {}, nextStep: "columns" });
  }

  const { request } = state;
  const options = request?.options ?? {};
  const isBusy = state.uploadPercent !== undefined;
  const isCommitting = isBusy && request?.nextStep === "done";
  return {
    ...state,
    type,
    options,
    isBusy,
    isCommitting,
    chooseFile: () => void chooseFile(),
    /** Sends the file with the changed options, and shows nextStep once the server has answered. */
    send(changes: ImportOptions, nextStep: ImportStep = state.step) {
      if (!request || isCommitting) return;
      void sendRequest({ file: request.file, options: { ...options, ...changes }, nextStep });
    },
    showColumns: () => {
      previewController.current?.abort();
      updateState({ step: "columns", uploadPercent: undefined, errorMessage: undefined });
    },
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
