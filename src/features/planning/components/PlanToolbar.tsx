import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, commonStyles, GlyphButton } from '@shared/components';
import { palette, radius, shadow, size, space } from '@shared/design';
import { planProblem, type Plan } from '@walking';
import { reversePlan } from '../services/planEdits.service';
import { replaceDraft, undoEdit, usePlanner } from '../store/planner.store';

export const TOOLBAR_HEIGHT = size.touch + space.sm;

interface PlanToolbarProps {
  plan: Plan;
  onSave: () => void;
}

export const PlanToolbar = memo(function PlanToolbar({ plan, onSave }: PlanToolbarProps) {
  const canUndo = usePlanner(({ undoable }) => undoable.length > 0);
  const count = plan.waypoints.length;
  return (
    <View style={styles.toolbar}>
      <GlyphButton icon="undo" label="Undo" disabled={!canUndo} onPress={undoEdit} />
      <GlyphButton
        icon="swap-horizontal"
        label="Reverse"
        disabled={count < 2}
        onPress={() => reversePlan(plan.region)}
      />
      <GlyphButton
        icon="delete-outline"
        label="Clear"
        disabled={count === 0}
        onPress={() => replaceDraft()}
      />
      <View style={commonStyles.fill} />
      <ActionButton
        label="Save"
        icon="check"
        accessibilityLabel="Save route"
        disabled={planProblem(plan) !== null}
        onPress={onSave}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    minHeight: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.xl,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
});
