import { create } from 'zustand';

export const useConfirmation = create(() => ({ question: null }));

/** Asks `{title, message, yes, no, destructive}` in a dialog. Resolves to whether they said yes. */
export function confirm(question) {
  useConfirmation.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useConfirmation.setState({ question: null });
      resolve(agreed);
    };
    useConfirmation.setState({ question: { ...question, answer } });
  });
}
