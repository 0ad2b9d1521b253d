import { divIcon, DomUtil, type LatLngTuple } from 'leaflet';
import { useMemo, type ReactElement } from 'react';
import { Marker } from 'react-leaflet';
import type { MarkerViewProps } from '../types';

const ICON_SIZE = 48;

export function LeafletMarker({
  marker: { id, lat, lng, shape, title, label = '' },
  colors: { color, onColor },
  onPress,
}: MarkerViewProps): ReactElement {
  const position = useMemo((): LatLngTuple => [lat, lng], [lat, lng]);
  const icon = useMemo(() => {
    // An element instead of an HTML string, so that `title` and `label` stay text.
    const element = DomUtil.create('div', `site-map-${shape}`);
    element.setAttribute('role', 'img');
    element.setAttribute('aria-label', title);
    element.title = title;
    element.textContent = label;
    element.style.setProperty('--marker-color', color);
    element.style.color = onColor;
    return divIcon({
      html: element,
      className: 'site-map-marker',
      iconSize: [ICON_SIZE, ICON_SIZE],
      iconAnchor: [ICON_SIZE / 2, shape === 'pin' ? ICON_SIZE : ICON_SIZE / 2],
    });
  }, [shape, title, label, color, onColor]);
  const isPressable = shape !== 'position';

  return (
    <Marker
      position={position}
      icon={icon}
      interactive={isPressable}
      keyboard={isPressable}
      zIndexOffset={isPressable ? 0 : 1000}
      eventHandlers={{
        click: () => onPress(id),
        keydown({ originalEvent }) {
          if (originalEvent.key !== 'Enter' && originalEvent.key !== ' ') return;
          originalEvent.preventDefault();
          onPress(id);
        },
      }}
    />
  );
}
