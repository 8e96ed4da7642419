import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  cause?: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces the whole app when it cannot start or a screen cannot render. */
export function FailureScreen({
  title,
  message,
  cause,
  actionLabel,
  onAction,
}: FailureScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {scrollContentStyle} = useLayout();
  return (
    <ScrollView
      role="main"
      contentContainerStyle={[scrollContentStyle, {paddingTop: insets.top}]}>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="danger"
        title={title}
        message={message}>
        <Button
          variant="primary"
          icon="refresh"
          label={actionLabel}
          onPress={onAction}
        />
        <AppText
          variant="caption"
          color="secondaryText"
          align="center"
          style={styles.cause}>
          {cause}
        </AppText>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({cause: {marginTop: spacing.small}});
