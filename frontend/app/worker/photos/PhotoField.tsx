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
import { RADIUS, SPACING } from '../../../constants/theme';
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
  /** Allows no change either, but keeps the field's height. */
  isDisabled?: boolean;
  error?: FieldError;
}

interface PhotoTileProps extends Pick<PhotoFieldProps, 'editor' | 'ownerUrl'> {
  photo: LocalPhoto;
  title: string;
  isRemovable: boolean;
}

function PhotoTile({ editor, ownerUrl, photo, title, isRemovable }: PhotoTileProps): ReactElement {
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
      {isRemovable && (
        <>
          <View style={styles.removeDisc} />
          <IconButton
            icon="close"
            label={t('photos.remove', { title })}
            style={styles.removeButton}
            onPress={() => setIsConfirming(true)}
          />
        </>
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
              isRemovable={!isLocked && !isDisabled}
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
  // Three tiles to a line on a phone.
  tile: { width: '31%', maxWidth: 106 },
  photo: { width: '100%', aspectRatio: 3 / 4 },
  removeButton: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
  // Smaller than the button's touch target, so that it covers less of the photo.
  removeDisc: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
