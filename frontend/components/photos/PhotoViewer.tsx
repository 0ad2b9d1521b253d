import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useAppTheme';
import type { ImageState } from '../../hooks/useImageSource';
import { IconButton } from '../buttons/IconButton';
import { EmptyState } from '../feedback/EmptyState';
import { LoadingState } from '../feedback/LoadingState';
import { FullScreenModal } from '../modals/FullScreenModal';

const ZOOM_FACTOR = 2;

interface PhotoViewerProps {
  title: string;
  image: ImageState;
  onDismiss: () => void;
}

export function PhotoViewer({ title, image, onDismiss }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);

  if (typeof image === 'string') {
    return (
      <FullScreenModal title={title} onDismiss={onDismiss}>
        {image === 'Loading' ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="image-off-outline"
            title={t('photos.unavailable')}
            message={t('photos.unavailableHint')}
          />
        )}
      </FullScreenModal>
    );
  }

  // Receipts are upright, so in a wide window only the height needs to grow.
  const zoomedSize = {
    width: Math.max(viewport.width, ZOOM_FACTOR * Math.min(viewport.width, viewport.height)),
    height: ZOOM_FACTOR * viewport.height,
  };

  function centerHorizontally(width: number): void {
    horizontalScrollRef.current?.scrollTo({ x: (width - viewport.width) / 2, animated: false });
  }

  function centerVertically(_width: number, height: number): void {
    verticalScrollRef.current?.scrollTo({ y: (height - viewport.height) / 2, animated: false });
  }

  return (
    <FullScreenModal
      title={title}
      onDismiss={onDismiss}
      actions={
        <IconButton
          tone="onShell"
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    >
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        <ScrollView ref={verticalScrollRef} tabIndex={0} onContentSizeChange={centerVertically}>
          <ScrollView
            ref={horizontalScrollRef}
            horizontal
            tabIndex={0}
            onContentSizeChange={centerHorizontally}
          >
            <Image
              accessibilityLabel={title}
              {...image}
              resizeMode="contain"
              style={isZoomed ? zoomedSize : viewport}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, backgroundColor: colors.scrim },
}));
