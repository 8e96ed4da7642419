import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {describeError, isRetryable} from '../i18n/describeError';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {PaddedCard} from './Card';
import {Icon} from './Icon';

const TONE_ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(title);
  return (
    <PaddedCard style={[styles.notice, {borderColor: colors[tone]}]}>
      <View role={tone === 'danger' ? 'alert' : undefined} style={styles.row}>
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          {message ? (
            <AppText variant="caption" color="secondaryText">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </PaddedCard>
  );
}

interface ErrorNoticeProps {
  error: Error | null;
  onRetry: () => void;
  /** A button that can resolve a refusal. */
  remedy?: ReactNode;
}

/** Shows the cause of `error`, with Retry unless it is a refusal. */
export function ErrorNotice({
  error,
  onRetry,
  remedy,
}: ErrorNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  const {message, cause} = describeError(error, t);
  return (
    <Notice tone="danger" title={message} message={cause}>
      {isRetryable(error) ? (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      ) : (
        remedy
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {gap: spacing.gap},
  row: {flexDirection: 'row', gap: 10},
  text: {flex: 1, gap: 2},
});
