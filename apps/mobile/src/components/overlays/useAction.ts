import { useRef, useState } from "react";
import { toApiError } from "@/api";
import type { Confirmation } from "./ConfirmSheet";
import { useFeedback } from "./FeedbackContext";

type ActionOptions = { confirmation?: Confirmation; successMessage?: string };

/** Runs a write that has no form: once at a time, with its question, spinner and failure message. */
export function useAction() {
  const { confirm, showToast, showErrorToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function execute(
    work: () => Promise<unknown>,
    { confirmation, successMessage }: ActionOptions,
  ) {
    if (isLocked.current) return;
    isLocked.current = true;
    try {
      if (confirmation && !(await confirm(confirmation))) return;
      setIsRunning(true);
      await work();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showErrorToast(toApiError(error).message);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return {
    isRunning,
    run: (work: () => Promise<unknown>, options: ActionOptions = {}) => void execute(work, options),
  };
}
