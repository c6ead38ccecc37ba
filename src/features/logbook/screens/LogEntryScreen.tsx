import { useEffect, useState } from 'react';
import { ActionButton, BlankSlate } from '@shared/components';
import { palette } from '@shared/design';
import type { StackProps } from '@shared/screens';
import { EntryForm } from '../components/EntryForm';
import { openEntry, type OpenedEntry } from '../services/logbook.service';

export function LogEntryScreen({ route: { params }, navigation }: StackProps<'LogEntry'>) {
  const [opened, setOpened] = useState<OpenedEntry | 'opening' | 'gone' | 'failed'>('opening');

  useEffect(() => {
    if (opened !== 'opening') return;
    openEntry(params).then(
      (result) => setOpened(result ?? 'gone'),
      () => setOpened('failed'),
    );
  }, [opened, params]);

  const showLogbook = (): void => navigation.popTo('Tabs', { screen: 'Logbook' });

  if (opened === 'opening') return null;
  if (typeof opened === 'object') return <EntryForm {...opened} onDone={showLogbook} />;
  const isGone = opened === 'gone';
  return (
    <BlankSlate
      icon="book-alert-outline"
      colour={palette.purple}
      title={isGone ? 'This entry has been deleted' : 'This entry could not be opened'}
    >
      <ActionButton
        label={isGone ? 'Go to the logbook' : 'Try again'}
        colour={palette.purple}
        onPress={isGone ? showLogbook : () => setOpened('opening')}
      />
    </BlankSlate>
  );
}
