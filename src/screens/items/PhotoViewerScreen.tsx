import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecord} from '../../components/MissingRecord';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useItem} from '../../hooks/inventoryQueries';
import type {ScreenProps} from '../../models/routes';
import {ZoomablePhoto} from './components/ZoomablePhoto';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {t} = useTranslation();
  const {itemId, photoIndex} = route.params;
  const query = useItem(itemId);
  const photos = query.data?.photos ?? [];
  const photo = photos.at(photoIndex);

  return (
    <Screen
      title={
        photo
          ? t('photos.position', {number: photoIndex + 1, total: photos.length})
          : t('photos.title')
      }>
      <QueryContent query={query} skeletonRowCount={1}>
        {() =>
          photo ? (
            <ZoomablePhoto
              key={photo.fileUri}
              photo={photo}
              hasPrevious={photoIndex > 0}
              hasNext={photoIndex < photos.length - 1}
              onStep={step =>
                navigation.setParams({photoIndex: photoIndex + step})
              }
            />
          ) : (
            <MissingRecord entity="item" />
          )
        }
      </QueryContent>
    </Screen>
  );
}
