import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '@shared/components';

/** Asks before the screen closes with unsaved changes. Call the result once they are dealt with. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isReleased.current ||
      (await ask({
        title: 'Discard your changes?',
        message: 'What you have typed has not been saved.',
        action: 'Discard',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
