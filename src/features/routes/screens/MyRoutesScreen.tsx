import { memo, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  ActionButton,
  ADD_BUTTON_ROOM,
  AddButton,
  attempt,
  BlankSlate,
  commonStyles,
  toast,
} from '@shared/components';
import type { TabProps } from '@shared/screens';
import { SavedWalkCard, type CardAction } from '../components/SavedWalkCard';
import { replanRoute } from '../services/myRoutes.service';
import { useRouteList } from '../store/routeList.store';
import type { RouteSummary } from '../types';

export const MyRoutesScreen = memo(function MyRoutesScreen({ navigation }: TabProps<'Routes'>) {
  const routes = useRouteList();
  const chooseStart = (): void => navigation.navigate('StartPoints');

  const onAction = useCallback(
    async (action: CardAction, { id: routeId }: RouteSummary): Promise<void> => {
      if (action === 'navigate') navigation.navigate('Navigate', { routeId });
      else if (action === 'open') navigation.navigate('Planner', { request: { routeId } });
      else if (await attempt(() => replanRoute(routeId), 'The route could not be replanned.')) {
        toast('Replanned. Look over the new line before you walk it.');
      }
    },
    [navigation],
  );

  if (routes.length === 0) {
    return (
      <BlankSlate icon="routes" title="No routes yet – pick a starting point to plan one.">
        <ActionButton label="Pick a starting point" icon="parking" onPress={chooseStart} />
      </BlankSlate>
    );
  }
  return (
    <View style={commonStyles.fill}>
      <FlatList
        data={routes}
        initialNumToRender={5}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[commonStyles.column, styles.list]}
        renderItem={({ item }) => <SavedWalkCard route={item} onAction={onAction} />}
      />
      <AddButton label="New route" onPress={chooseStart} />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_ROOM },
});
