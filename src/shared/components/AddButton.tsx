import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, shadow, size, space } from '@shared/design';
import { ActionButton } from './ActionButton';

/** What a list leaves at its foot, so that its last item can scroll clear of the button. */
export const ADD_BUTTON_ROOM = size.mainButton + space.xxl;

interface AddButtonProps {
  label: string;
  colour?: string;
  onPress: () => void;
}

/** Floats over the bottom right of a list. */
export const AddButton = memo(function AddButton(props: AddButtonProps) {
  return <ActionButton {...props} icon="plus" style={styles.button} />;
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minHeight: size.mainButton,
    borderRadius: radius.xl,
    ...shadow.floating,
  },
});
