import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';
import { palette, size, space } from '@shared/design';
import { ActionButton } from './ActionButton';
import { useMessages } from './messages';
import { Prompt } from './Prompt';

const hideToast = (): void => useMessages.setState({ toast: null });

/** Draws what `toast` and `ask` raise. The shell mounts it once. */
export const MessageHost = memo(function MessageHost() {
  const { toast, question } = useMessages();
  return (
    <>
      {toast && (
        <Snackbar
          key={toast.text}
          visible
          duration={4000}
          onDismiss={hideToast}
          wrapperStyle={styles.toast}
        >
          {toast.text}
        </Snackbar>
      )}
      {question && (
        <Prompt
          title={question.title}
          onDismiss={() => question.answer(false)}
          actions={
            <>
              <ActionButton look="plain" label="Cancel" onPress={() => question.answer(false)} />
              <ActionButton
                label={question.action}
                colour={question.destructive ? palette.red : palette.green}
                onPress={() => question.answer(true)}
              />
            </>
          }
        >
          <Text variant="bodyLarge">{question.message}</Text>
        </Prompt>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // Clear of the tab bar, and never in the way of a tap.
  toast: {
    bottom: size.mainButton + space.sm,
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
