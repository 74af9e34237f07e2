import { useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { ConfirmSheet, type Confirmation } from "./ConfirmSheet";
import { FeedbackContext, type Feedback } from "./FeedbackContext";
import { OverlayHost } from "./OverlayHost";
import { Toast, type ToastMessage } from "./Toast";

const toastDurationMs = 3000;
const errorToastDurationMs = 6000;

type OpenQuestion = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Hosts sheets and toasts above its children. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const [question, setQuestion] = useState<OpenQuestion>();
  const [toast, setToast] = useState<ToastMessage>();
  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (confirmation) => {
        // A toast would cover the question.
        setToast(undefined);
        return new Promise((resolve) => setQuestion({ ...confirmation, resolve }));
      },
      showToast: (text) => setToast({ text }),
      showErrorToast: (text) => setToast({ text, isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.isError ? errorToastDurationMs : toastDurationMs;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {question && (
          <ConfirmSheet
            {...question}
            onAnswer={(isConfirmed) => {
              setQuestion(undefined);
              question.resolve(isConfirmed);
            }}
          />
        )}
      </OverlayHost>
      {toast && <Toast {...toast} />}
    </FeedbackContext>
  );
}
