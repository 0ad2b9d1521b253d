import { useTranslation } from 'react-i18next';
import { FONT_FAMILIES, type AppTheme } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { TileLayer } from '../../../hooks/useTileLayer';
import type { MapCanvasProps, MapRendererProps } from '../types';

export interface LeafletMapProps extends MapRendererProps {
  theme: Pick<AppTheme, 'dark' | 'colors' | 'tones'> & { fontFamily: string };
  zoomInLabel: string;
  zoomOutLabel: string;
  tileLayerKey: TileLayer['key'];
  loadTile: TileLayer['loadTile'];
}

/** Resolves what the Leaflet map needs from contexts, since a DOM component cannot read them. */
export function useLeafletProps({ tileLayer, ...rendererProps }: MapCanvasProps): LeafletMapProps {
  const { t } = useTranslation('map');
  const { dark, colors, tones } = useAppTheme();
  return {
    ...rendererProps,
    theme: { dark, colors, tones, fontFamily: FONT_FAMILIES.bold },
    zoomInLabel: t('zoomIn'),
    zoomOutLabel: t('zoomOut'),
    tileLayerKey: tileLayer.key,
    loadTile: tileLayer.loadTile,
  };
}
