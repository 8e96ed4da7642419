import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View, type ImageResizeMode} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {getTint} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';

const MIN_CAPTION_WIDTH = 200;

interface PhotoProps {
  /** Null shows the placeholder of an item without photos. */
  fileUri: string | null;
  width: number;
  height: number;
  borderRadius?: number;
  resizeMode?: ImageResizeMode;
}

/** A stored photo, or a placeholder if its file is missing. Its parent names it. */
export function Photo({
  fileUri,
  width,
  height,
  borderRadius,
  resizeMode = 'cover',
}: PhotoProps): ReactElement {
  const {t} = useTranslation();
  const {fileSystem, photoStore} = useServices();
  const [failedFileUri, setFailedFileUri] = useState<string | null>(null);
  const frame = {width, height, borderRadius};

  if (fileUri !== null && fileUri !== failedFileUri) {
    return (
      <Image
        aria-hidden
        testID="photo"
        source={{uri: fileSystem.getImageUri(photoStore.getPath(fileUri))}}
        resizeMode={resizeMode}
        // Android would otherwise decode a zoomable photo at the view's size.
        resizeMethod={resizeMode === 'contain' ? 'scale' : 'resize'}
        onError={() => setFailedFileUri(fileUri)}
        style={frame}
      />
    );
  }
  const hasCaption = width >= MIN_CAPTION_WIDTH;
  return (
    <View style={[styles.placeholder, frame]}>
      <Icon
        name={fileUri === null ? 'chip' : 'image-off-outline'}
        color="accent"
        size={hasCaption ? 40 : 22}
      />
      {hasCaption && (
        <AppText variant="caption" align="center">
          {t('photos.missing')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    backgroundColor: getTint('accent'),
  },
});
