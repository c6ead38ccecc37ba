import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSettings } from '@features/settings';
import {
  ActionButton,
  ADD_BUTTON_ROOM,
  AddButton,
  BlankSlate,
  Callout,
  commonStyles,
} from '@shared/components';
import { palette, space } from '@shared/design';
import { LogbookSummary } from '../components/LogbookSummary';
import { WalkCard } from '../components/WalkCard';
import { dayOf } from '../rules/calendarDay';
import { listOlderEntries, refreshLogbook } from '../services/logbook.service';
import { useLogbook } from '../store/logbook.store';
import type { LogEntry } from '../types';

const idOf = ({ id }: LogEntry): string => id;

/** `notice` is drawn above the entries, also when there are none. */
export function LogbookScreen({ notice }: { notice?: ReactNode }) {
  const navigation = useNavigation();
  const units = useSettings((settings) => settings.units);
  const status = useLogbook((logbook) => logbook.status);
  const entries = useLogbook((logbook) => logbook.entries);
  const [today, setToday] = useState(() => dayOf(new Date()));
  useEffect(() => void refreshLogbook(), []);
  useFocusEffect(useCallback(() => setToday(dayOf(new Date())), []));

  const add = (): void => navigation.navigate('LogEntry');
  const open = useCallback(
    (entryId: string) => navigation.navigate('LogEntry', { entryId }),
    [navigation],
  );
  const card = useCallback<ListRenderItem<LogEntry>>(
    ({ item }) => <WalkCard entry={item} units={units} onPress={open} />,
    [units, open],
  );

  if (status === 'unread') {
    return <ActivityIndicator aria-label="Opening the logbook" style={commonStyles.fill} />;
  }
  const hasEntries = entries.length > 0;
  return (
    <>
      {status === 'failed' && (
        <Callout tone="error" message="Your logbook could not be read." style={styles.failure}>
          <ActionButton label="Try again" onPress={() => void refreshLogbook()} />
        </Callout>
      )}
      <FlatList
        data={entries}
        keyExtractor={idOf}
        renderItem={card}
        initialNumToRender={6}
        windowSize={9}
        onEndReached={() => void listOlderEntries()}
        contentContainerStyle={[commonStyles.column, styles.list, hasEntries && styles.aboveButton]}
        ListHeaderComponent={
          <View style={styles.header}>
            {notice}
            {hasEntries && <LogbookSummary today={today} units={units} />}
          </View>
        }
        ListEmptyComponent={
          status === 'ready' ? (
            <BlankSlate
              icon="book-open-page-variant-outline"
              colour={palette.purple}
              title="Your logbook is empty."
              message="Finish a walk in Navigate, or add one that you have already done."
            >
              <ActionButton icon="plus" label="Add entry" colour={palette.purple} onPress={add} />
            </BlankSlate>
          ) : null
        }
      />
      {hasEntries && <AddButton label="Add entry" colour={palette.purple} onPress={add} />}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { margin: space.lg },
  list: { flexGrow: 1 },
  aboveButton: { paddingBottom: ADD_BUTTON_ROOM },
  header: { gap: space.md },
});
