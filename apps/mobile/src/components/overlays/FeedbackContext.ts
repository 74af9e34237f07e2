import { createContext, use } from "react";
import type { Confirmation } from "./ConfirmSheet";

export type Feedback = {
  /** Asks a question in a sheet. Closing the sheet answers false. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  showToast: (text: string) => void;
  showErrorToast: (text: string) => void;
};

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error("useFeedback was called outside FeedbackProvider");
  return feedback;
}
