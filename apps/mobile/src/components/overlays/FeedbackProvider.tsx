import { PortalHost, PortalProvider } from "@gorhom/portal";
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { ConfirmSheet, type Confirmation } from "./ConfirmSheet";
import { Toast, type ToastMessage } from "./Toast";

const toastDurationMs = 3000;
const errorToastDurationMs = 6000;

type Feedback = {
  /** Asks a question in a sheet. Closing the sheet answers false. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  showToast: (text: string) => void;
  showErrorToast: (text: string) => void;
};

type OpenQuestion = Confirmation & { resolve: (isConfirmed: boolean) => void };

const FeedbackContext = createContext<Feedback | null>(null);

/** Hosts sheets and toasts above its children. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const [question, setQuestion] = useState<OpenQuestion>();
  const [toast, setToast] = useState<ToastMessage>();
  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (confirmation) =>
        new Promise((resolve) => setQuestion({ ...confirmation, resolve })),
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
      <PortalProvider shouldAddRootHost={false}>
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
        <PortalHost name="root" />
        {toast && <Toast {...toast} />}
      </PortalProvider>
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error("useFeedback was called outside FeedbackProvider");
  return feedback;
}
