import type { FieldError } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { Row } from '../../../components/layouts/Row';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { PhotoButton } from '../../../components/photos/PhotoButton';
import { SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { usePhotoImage, type PhotoEditor } from '../../../hooks/worker/photos';
import type { LocalPhoto } from '../../../services/store/records';
import { PhotoCamera, type CameraText } from './PhotoCamera';

interface PhotoFieldProps {
  editor: PhotoEditor;
  /** The server's route of the record that names the photos. */
  ownerUrl: string;
  legend: string;
  cameraText: CameraText;
  /** `number` starts at 1. */
  getPhotoTitle: (number: number) => string;
  maxPhotoCount: number;
  isRequired?: boolean;
  /** Hides the buttons that add and remove photos. */
  isLocked?: boolean;
  /** Disables those buttons, which keeps the field's height. */
  isDisabled?: boolean;
  error?: FieldError;
}

interface PhotoTileProps extends Pick<
  PhotoFieldProps,
  'editor' | 'ownerUrl' | 'isLocked' | 'isDisabled'
> {
  photo: LocalPhoto;
  title: string;
}

function PhotoTile({
  editor,
  ownerUrl,
  isLocked,
  isDisabled,
  photo,
  title,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const image = usePhotoImage(ownerUrl, photo);
  const [isConfirming, setIsConfirming] = useState(false);

  function removePhoto(): void {
    setIsConfirming(false);
    void editor.removePhoto(photo);
  }

  return (
    <View style={styles.tile}>
      <PhotoButton title={title} image={image} style={styles.photo} />
      {!isLocked && (
        <IconButton
          icon="trash-can-outline"
          label={t('photos.remove', { title })}
          style={styles.removeButton}
          isDisabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('photos.removeQuestion')}
        confirmLabel={t('photos.removeConfirm')}
        tone="error"
        onConfirm={removePhoto}
        onDismiss={() => setIsConfirming(false)}
      />
    </View>
  );
}

export function PhotoField({
  editor,
  ownerUrl,
  legend,
  cameraText,
  getPhotoTitle,
  maxPhotoCount,
  isRequired,
  isLocked,
  isDisabled,
  error,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['expenses', 'errors']);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { photos, photoStatus } = editor;
  const canAddPhoto = !isLocked && photos.length < maxPhotoCount;

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  // The camera closes afterwards, because iOS cannot present the picker from a closing modal.
  async function pickInsteadOfCamera(): Promise<void> {
    await editor.pickPhoto();
    setIsCameraOpen(false);
  }

  function addPhoto(uri: string): void {
    setIsCameraOpen(false);
    void editor.addPhoto(uri);
  }

  return (
    <Fieldset legend={legend}>
      {photos.length > 0 && (
        <Row>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              editor={editor}
              photo={photo}
              ownerUrl={ownerUrl}
              isLocked={isLocked}
              isDisabled={isDisabled}
              title={getPhotoTitle(index + 1)}
            />
          ))}
        </Row>
      )}
      {canAddPhoto && (
        <View>
          <ButtonRow isAlwaysFilled>
            <Button
              mode={isRequired && photos.length === 0 ? 'contained' : 'tonal'}
              icon="camera"
              label={t('photos.take')}
              isLoading={photoStatus === 'Importing'}
              isDisabled={isDisabled}
              onPress={openCamera}
            />
            <Button
              mode="tonal"
              icon="image-outline"
              label={t('photos.pick')}
              isDisabled={isDisabled || photoStatus === 'Importing'}
              onPress={editor.pickPhoto}
            />
          </ButtonRow>
          <FieldMessage
            error={photoStatus === 'NotAnImage' ? t('errors:api.InvalidImage') : error}
            hint={t('photos.hint', { count: maxPhotoCount })}
          />
        </View>
      )}
      {isCameraOpen && (
        <PhotoCamera
          text={cameraText}
          onPhoto={addPhoto}
          onPickInstead={pickInsteadOfCamera}
          onDismiss={() => setIsCameraOpen(false)}
        />
      )}
    </Fieldset>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { paddingRight: SPACING.xl },
  photo: { width: 96, aspectRatio: 3 / 4 },
  removeButton: {
    position: 'absolute',
    top: -SPACING.sm,
    right: 0,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
