import { memo, useState } from 'react';
import { HelperText, TextInput } from 'react-native-paper';
import { ActionButton, Prompt } from '@shared/components';
import { routeNameSchema } from '../rules/routeName';

type Store = (name: string) => Promise<void>;

interface RouteNamePromptProps {
  title: string;
  suggestedName: string;
  onSave: Store;
  /** Offers a second way to save, which leaves the original route alone. */
  onSaveAsNew?: Store;
  onDismiss: () => void;
}

/** Asks for a route's name. It stays open, with what was typed, until a save succeeds. */
export const RouteNamePrompt = memo(function RouteNamePrompt({
  title,
  suggestedName,
  onSave,
  onSaveAsNew,
  onDismiss,
}: RouteNamePromptProps) {
  const [typed, setTyped] = useState(suggestedName);
  const [problem, setProblem] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const submit = async (store: Store): Promise<void> => {
    const name = routeNameSchema.safeParse(typed);
    if (!name.success) return setProblem(name.error.issues[0].message);
    setIsSaving(true);
    try {
      await store(name.data);
      onDismiss();
    } catch {
      setProblem('The route could not be saved. Check that the phone has free storage.');
      setIsSaving(false);
    }
  };

  return (
    <Prompt
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton look="plain" label="Cancel" onPress={onDismiss} />
          {onSaveAsNew && (
            <ActionButton
              look="plain"
              label="Save as new"
              disabled={isSaving}
              onPress={() => void submit(onSaveAsNew)}
            />
          )}
          <ActionButton label="Save" disabled={isSaving} onPress={() => void submit(onSave)} />
        </>
      }
    >
      <TextInput
        mode="outlined"
        label="Route name"
        aria-label="Route name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={typed}
        error={problem !== null}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={() => void submit(onSave)}
      />
      {problem && (
        <HelperText type="error" role="alert" padding="none">
          {problem}
        </HelperText>
      )}
    </Prompt>
  );
});
