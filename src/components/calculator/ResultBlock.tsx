import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../AppText';
import {BlockFrame} from './BlockFrame';

interface ResultBlockProps {
  label: string;
  /** Null while there is no result. */
  text: string | null;
  caption?: string;
}

export function ResultBlock({
  label,
  text,
  caption,
}: ResultBlockProps): ReactElement {
  useAnnouncement(text && `${label}: ${text}`);
  return (
    <BlockFrame kind="result" label={label} caption={caption}>
      <AppText
        variant="display"
        color={text ? 'text' : 'secondaryText'}
        style={styles.value}>
        {text ?? '–'}
      </AppText>
    </BlockFrame>
  );
}

const styles = StyleSheet.create({value: {paddingVertical: 2}});
