import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Sortable from 'react-native-sortables';
import { useSettings } from '@features/settings';
import type { Region } from '@region';
import { ActionButton, commonStyles, Glyph, GlyphButton } from '@shared/components';
import { font, palette, radius, size } from '@shared/design';
import { formatLength, formatEstimate, formatHeight } from '@shared/units';
import type { Leg, Waypoint } from '@walking';
import { dropStop, shiftStop } from '../services/planEdits.service';

interface StopRowProps {
  region: Region;
  index: number;
  waypoint: Waypoint;
  /** The leg that arrives here: null if there is no way, and absent at the start. */
  leg?: Leg | null;
  isLast: boolean;
  isOpen: boolean;
  onOpen: (waypoint: Waypoint | null) => void;
}

/** A waypoint and its leg's figures. A tap unfolds buttons that move it without dragging. */
export const StopRow = memo(function StopRow({
  region,
  index,
  waypoint,
  leg,
  isLast,
  isOpen,
  onOpen,
}: StopRowProps) {
  const { label } = waypoint;
  const { units, paceFactor } = useSettings();
  const figures = leg && [
    formatLength(leg.totals.distanceM, units),
    `${formatHeight(leg.totals.ascentM, units)} up`,
    `${formatHeight(leg.totals.descentM, units)} down`,
    formatEstimate(leg.totals.minutes * paceFactor),
  ];
  return (
    <View style={styles.stop}>
      <View style={styles.line}>
        <Sortable.Handle>
          <View testID={`drag-${index + 1}`} style={styles.handle}>
            <Glyph name="drag-vertical" size={20} color={palette.outline} />
            <View style={styles.disc}>
              <Text allowFontScaling={false} style={styles.number}>
                {index + 1}
              </Text>
            </View>
          </View>
        </Sortable.Handle>
        <Pressable
          role="button"
          aria-expanded={isOpen}
          accessibilityHint="Shows buttons that move this waypoint"
          style={({ pressed }) => [styles.text, pressed && commonStyles.pressed]}
          onPress={() => onOpen(isOpen ? null : waypoint)}
        >
          <Text variant="titleMedium">{label}</Text>
          {leg === null ? (
            <Text style={styles.gap}>No mapped path leads here</Text>
          ) : (
            <Text style={commonStyles.softText}>
              {figures?.map((figure) => figure.replace(/ /g, '\u00a0')).join(' · ') ?? 'Start'}
            </Text>
          )}
        </Pressable>
        <GlyphButton
          icon="close"
          colour={palette.inkSoft}
          label={`Remove waypoint ${index + 1}, ${label}`}
          onPress={() => dropStop(region, waypoint)}
        />
      </View>
      {isOpen && (
        <View style={styles.moves}>
          <ActionButton
            look="plain"
            icon="arrow-up"
            label="Move up"
            disabled={index === 0}
            onPress={() => shiftStop(region, waypoint, index - 1)}
          />
          <ActionButton
            look="plain"
            icon="arrow-down"
            label="Move down"
            disabled={isLast}
            onPress={() => shiftStop(region, waypoint, index + 1)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stop: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  line: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: size.mainButton,
    height: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.navy,
  },
  number: { fontFamily: font.bold, color: palette.onColour },
  text: { flex: 1, minHeight: size.mainButton, justifyContent: 'center' },
  gap: { fontFamily: font.bold, color: palette.red },
  moves: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
