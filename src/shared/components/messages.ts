import { create } from 'zustand';
import { Refusal } from '../refusal';

export interface Question {
  title: string;
  message: string;
  /** The button that says yes, as a verb: "Delete". */
  action: string;
  destructive?: boolean;
}

interface Messages {
  toast: { text: string } | null;
  question: (Question & { answer: (yes: boolean) => void }) | null;
}

export const useMessages = create<Messages>(() => ({ toast: null, question: null }));

/** Shows a line at the foot of the screen for a few seconds. */
export function toast(text: string): void {
  useMessages.setState({ toast: { text } });
}

/** Asks a yes-or-no question. `Alert.alert` is no use here: it does nothing in the preview. */
export function ask(question: Question): Promise<boolean> {
  useMessages.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useMessages.setState({ question: null });
      resolve(yes);
    };
    useMessages.setState({ question: { ...question, answer } });
  });
}

/** Runs something that the walker asked for. If it throws, shows the refusal or else `failure`. */
export async function attempt(work: () => unknown, failure: string): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    toast(error instanceof Refusal ? error.message : failure);
    return false;
  }
}
