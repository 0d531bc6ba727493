import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/** Returns { showToast, showDialog, dismissDialog } of FeedbackProvider. */
export function useFeedback() {
  return useContext(FeedbackContext);
}
