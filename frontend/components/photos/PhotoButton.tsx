import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Photo, type PhotoProps } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** A thumbnail that opens its photo at full size. */
export function PhotoButton({
  title,
  ...photoProps
}: PhotoProps & { title: string }): ReactElement {
  const { t } = useTranslation('expenses');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('photos.view', { title })}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo {...photoProps} />
      </Pressable>
      {isOpen && (
        <PhotoViewer title={title} image={photoProps.image} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
