import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Field} from '../../../components/Field';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../hooks/useAction';
import {CameraPermissionError} from '../../../models/errors';
import {LIMITS} from '../../../models/limits';
import {addPhotos, type PhotoSource} from '../../../services/photos/addPhotos';
import type {ItemFormValues} from '../../../validations/itemSchema';
import {PhotoOrderList} from './PhotoOrderList';
import type {FormDraft} from './useFormDraft';

interface PhotosFieldProps {
  draft: FormDraft;
  /** An error appears at the end of the form, which may be out of view. */
  onErrorLayout: () => void;
}

export function PhotosField({
  draft,
  onErrorLayout,
}: PhotosFieldProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {getValues} = useFormContext<ItemFormValues>();
  const {field} = useController<ItemFormValues, 'photos'>({name: 'photos'});
  const freeSlotCount = LIMITS.photosPerItem - field.value.length;

  // The system may end the app behind the picker or Settings, hence the drafts.
  const picking = useAction(async (source: PhotoSource) => {
    await draft.save(getValues());
    const addedPhotos = await addPhotos(services, source, freeSlotCount);
    field.onChange([...getValues('photos'), ...addedPhotos]);
    // The photos are in the form now, so Retry must not add them again.
    await draft.save(getValues()).catch(() => {});
  });
  const openingSettings = useAction(async () => {
    await draft.save(getValues());
    await services.permissions.openSettings();
  });
  const isAddingDisabled = freeSlotCount === 0 || picking.isPending;

  // Errors are inline: on iOS, a modal opened right after a picker can freeze.
  function renderError(): ReactElement {
    if (!(picking.error instanceof CameraPermissionError)) {
      return <ErrorNotice error={picking.error} onRetry={picking.retry} />;
    }
    if (openingSettings.error) {
      return (
        <ErrorNotice
          error={openingSettings.error}
          onRetry={openingSettings.retry}
        />
      );
    }
    return (
      <Notice
        tone="warning"
        title={t('photos.deniedTitle')}
        message={t('photos.deniedMessage')}>
        <Button
          icon="cog-outline"
          label={t('photos.openSettings')}
          onPress={openingSettings.run}
        />
      </Notice>
    );
  }

  return (
    <>
      <Field
        label={t('photos.title')}
        counter={`${field.value.length} / ${LIMITS.photosPerItem}`}>
        <ButtonRow>
          <Button
            icon="camera-outline"
            label={t('photos.camera')}
            disabled={isAddingDisabled}
            onPress={() => picking.run('camera')}
          />
          <Button
            icon="image-multiple-outline"
            label={t('photos.library')}
            disabled={isAddingDisabled}
            onPress={() => picking.run('library')}
          />
        </ButtonRow>
      </Field>
      {field.value.length > 0 && (
        <PhotoOrderList photos={field.value} onChange={field.onChange} />
      )}
      {picking.error && <View onLayout={onErrorLayout}>{renderError()}</View>}
    </>
  );
}
