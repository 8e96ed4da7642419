import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Photo} from '../../../components/Photo';
import {useLayout} from '../../../hooks/useLayout';
import type {PhotoFile} from '../../../models/inventory';
import {radii, spacing} from '../../../theme/metrics';
import {moveElement} from '../../../utils/collections';

const THUMBNAIL_SIZE = 56;
const MAX_FONT_SCALE_WITH_CAPTION = 1.3;

interface PhotoOrderListProps {
  photos: PhotoFile[];
  onChange: (photos: PhotoFile[]) => void;
}

export function PhotoOrderList({
  photos,
  onChange,
}: PhotoOrderListProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useLayout();

  return (
    <RowGroup>
      {photos.map((photo, index) => {
        const position = {number: index + 1};
        const hasCaption =
          index === 0 && fontScale <= MAX_FONT_SCALE_WITH_CAPTION;
        return (
          <View key={photo.fileUri} style={styles.row}>
            <Photo
              fileUri={photo.fileUri}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
              borderRadius={radii.field}
            />
            <AppText
              variant="strong"
              color="secondaryText"
              style={styles.caption}>
              {hasCaption ? t('photos.cover') : position.number}
            </AppText>
            <IconButton
              variant="plain"
              icon="arrow-up"
              label={t('photos.moveUp', position)}
              disabled={index === 0}
              onPress={() => onChange(moveElement(photos, index, index - 1))}
            />
            <IconButton
              variant="plain"
              icon="arrow-down"
              label={t('photos.moveDown', position)}
              disabled={index === photos.length - 1}
              onPress={() => onChange(moveElement(photos, index, index + 1))}
            />
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              color="danger"
              label={t('photos.remove', position)}
              onPress={() => onChange(photos.filter(other => other !== photo))}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: spacing.small},
  caption: {flex: 1, paddingLeft: spacing.gap},
});
