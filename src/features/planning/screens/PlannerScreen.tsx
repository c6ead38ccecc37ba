import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FellMap } from '@features/map';
import { RegionGate } from '@features/offline';
import type { Region } from '@region';
import { commonStyles } from '@shared/components';
import { space } from '@shared/design';
import type { TabProps } from '@shared/screens';
import { PlanDetails } from '../components/PlanDetails';
import { PlanPanel, type PanelSize } from '../components/PlanPanel';
import { PlanToolbar, TOOLBAR_HEIGHT } from '../components/PlanToolbar';
import { SavePlanPrompt } from '../components/SavePlanPrompt';
import { usePlanEditing } from '../hooks/usePlanEditing';
import { usePlanOverlays } from '../hooks/usePlanOverlays';
import { planBounds } from '../rules/planBounds';
import { suggestWaypoints } from '../rules/suggestions';
import {
  answerRequest,
  appendMarked,
  appendNearest,
  appendRecommended,
  tryEdit,
} from '../services/planEdits.service';
import { planOf, usePlanner } from '../store/planner.store';

const SUGGESTIONS = 14;
const WIDE_WINDOW = 800;
const SIDE_PANEL_WIDTH = 400;
const HALF_PANEL_SHARE = 0.39;

function Planner({ region, navigation, route }: TabProps<'Planner'> & { region: Region }) {
  const plan = planOf(
    region,
    usePlanner(({ draft }) => draft.waypoints),
  );
  const suggestions = useMemo(() => suggestWaypoints(plan, SUGGESTIONS), [plan]);
  const { lines, markers } = usePlanOverlays(plan, suggestions);
  const clearRequest = useCallback(
    () => navigation.setParams({ request: undefined }),
    [navigation],
  );
  const { map, editAndShow } = usePlanEditing(region, route.params?.request, clearRequest);
  const [initialBounds] = useState(() => planBounds(plan));
  const [isSaving, setIsSaving] = useState(false);
  const [chosenSize, setChosenSize] = useState<PanelSize>('half');
  // What the panel covers of the map. A tall one hides it all, so the map is left as it was.
  const [bottom, setBottom] = useState(0);

  const window = useWindowDimensions();
  const isWide = window.width >= WIDE_WINDOW;
  const toolbarTop = useSafeAreaInsets().top + space.sm;
  const top = toolbarTop + TOOLBAR_HEIGHT;
  const panelSize = isWide ? 'tall' : chosenSize;
  const covered = useMemo(() => (isWide ? undefined : { top, bottom }), [isWide, top, bottom]);
  const panelFrame = {
    low: {},
    half: { maxHeight: Math.round(window.height * HALF_PANEL_SHARE) },
    tall: { top: top + space.sm },
  }[panelSize];

  return (
    <View style={commonStyles.fill}>
      <View style={[commonStyles.fill, isWide && styles.besidePanel]}>
        <FellMap
          ref={map}
          region={region}
          initialBounds={initialBounds}
          covered={covered}
          lines={lines}
          markers={markers}
          onLongPress={(point) => void tryEdit(() => appendNearest(region, point))}
          onMarkerPress={(id) => void tryEdit(() => appendMarked(region, id))}
          onSummitPress={({ id }) => void tryEdit(() => appendRecommended(region, id))}
          // Once there is a route, the pins' counts would be mistaken for its numbers.
          onStartPress={
            plan.legs.length > 0
              ? undefined
              : ({ id }) => void editAndShow(() => answerRequest(region, { startId: id }))
          }
        />
      </View>
      <View style={[styles.over, styles.toolbar, { top: toolbarTop }, isWide && styles.side]}>
        <PlanToolbar plan={plan} onSave={() => setIsSaving(true)} />
      </View>
      <View
        style={[styles.over, styles.panel, panelFrame, isWide && styles.side]}
        onLayout={({ nativeEvent }) => panelSize !== 'tall' && setBottom(nativeEvent.layout.height)}
      >
        <PlanPanel plan={plan} panelSize={panelSize} onResize={isWide ? undefined : setChosenSize}>
          <PlanDetails plan={plan} suggestions={suggestions} editAndShow={editAndShow} />
        </PlanPanel>
      </View>
      {isSaving && (
        <SavePlanPrompt
          plan={plan}
          onSaved={() => {
            setChosenSize('half');
            navigation.navigate('Routes');
          }}
          onDismiss={() => setIsSaving(false)}
        />
      )}
    </View>
  );
}

export const PlannerScreen = memo(function PlannerScreen(props: TabProps<'Planner'>) {
  return (
    <>
      {useIsFocused() && <StatusBar style="dark" />}
      <RegionGate>{(region) => <Planner {...props} region={region} />}</RegionGate>
    </>
  );
});

const styles = StyleSheet.create({
  over: { position: 'absolute', left: 0, width: '100%' },
  toolbar: { paddingHorizontal: space.sm },
  panel: { bottom: 0 },
  side: { width: SIDE_PANEL_WIDTH },
  besidePanel: { marginLeft: SIDE_PANEL_WIDTH },
});
