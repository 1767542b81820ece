import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius } from '../../../shared/theme';
import { THUMBNAIL_SIZE } from './FileImage';

interface Props {
  label: string;
  isInvalid: boolean;
  onPress(): void;
}

export function AddTile({ label, isInvalid, onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, isInvalid && styles.invalid]}
    >
      <Icon name="camera" size={26} color={isInvalid ? colors.danger : colors.action} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.action,
    backgroundColor: colors.actionTint,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});
