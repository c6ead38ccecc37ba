import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RegionGate } from '@features/offline';
import { commonStyles, GlyphButton } from '@shared/components';
import { size, space } from '@shared/design';
import { useWalkNow } from '../hooks/useWalkNow';
import { simulation } from '../services/deskAids';
import type { RouteToWalk, Walk } from '../types';
import { WalkCard } from './WalkCard';
import { WalkMap } from './WalkMap';
import { WalkNotices } from './WalkNotices';

interface WalkViewProps {
  walk: Walk;
  onBack: () => void;
  onFinish: () => void;
  onSimulate: (route: RouteToWalk) => void;
}

/** The figures and buttons need no package, so they stand outside the gate. */
export const WalkView = memo(function WalkView(props: WalkViewProps) {
  const { walk, onBack, onFinish, onSimulate } = props;
  const insets = useSafeAreaInsets();
  const walkNow = useWalkNow(walk);
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const covered = useMemo(() => ({ top, bottom }), [top, bottom]);
  const { routeId, name, guide } = walk;
  // A simulation takes the place of the walk, so it is offered only while that loses nothing.
  const canSimulate = !walk.isSimulated && walk.session.odometer.trackedM === 0;

  return (
    <View style={commonStyles.fill}>
      <RegionGate>
        {(region) => <WalkMap region={region} walk={walk} covered={covered} />}
      </RegionGate>
      <View
        style={[styles.top, { paddingTop: insets.top + space.sm }]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <GlyphButton floating icon="arrow-left" label="Back" onPress={onBack} />
        <ScrollView tabIndex={0} style={styles.notices} contentContainerStyle={styles.noticeList}>
          <WalkNotices session={walkNow.session} />
          {simulation && canSimulate && (
            <simulation.SimulateButton
              onPress={() => onSimulate({ routeId, name, course: guide.course })}
            />
          )}
        </ScrollView>
      </View>
      <View
        style={[styles.bottom, { paddingBottom: insets.bottom + space.sm }]}
        onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
      >
        <WalkCard walk={walk} {...walkNow} onFinish={onFinish} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    maxHeight: '34%',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, maxWidth: size.column },
  noticeList: { gap: space.sm },
  bottom: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    maxHeight: '58%',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
});
