import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {AppText} from './AppText';
import {IconLabel} from './IconLabel';

export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert">
      <IconLabel icon="alert-circle" color="danger" text={message} />
    </View>
  );
}

interface FieldProps {
  label: string;
  counter?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error beneath. */
export function Field({
  label,
  counter,
  error,
  children,
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="accent" style={styles.label}>
          {label}
        </AppText>
        {counter ? (
          <AppText variant="small" color="secondaryText">
            {counter}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  field: {gap: 6},
  label: {flex: 1},
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 2,
  },
});

/** The box of a text field, a picker or a key. */
export const fieldBoxStyle = styles.box;
