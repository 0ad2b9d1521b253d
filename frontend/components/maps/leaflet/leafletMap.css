.site-map {
  position: absolute;
  inset: 0;
  /* Contains Leaflet's z-indexes, so that the app's controls stay above them. */
  isolation: isolate;
}

.site-map .leaflet-container {
  height: 100%;
  background: var(--map-background);
  font:
    14px/1 var(--map-font),
    sans-serif;
  outline-offset: -2px;
}

.site-map .leaflet-tile-pane {
  filter: saturate(0.7);
}

.site-map[data-scheme='dark'] .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.4) contrast(0.85);
}

.site-map .leaflet-control.leaflet-bar {
  margin: 16px;
  overflow: hidden;
  border: 1px solid var(--map-outline);
  border-radius: 12px;
  box-shadow: none;
}

.site-map .leaflet-control.leaflet-bar a {
  width: 46px;
  height: 48px;
  border-color: var(--map-outline);
  background: var(--map-surface);
  color: var(--map-text);
  font:
    22px/48px var(--map-font),
    sans-serif;
  outline-offset: -4px;
}

.site-map .leaflet-disabled span {
  opacity: 0.45;
}

.site-map-marker > div {
  position: absolute;
  display: grid;
  place-items: center;
  isolation: isolate;
}

.site-map-marker > div::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  border: 2px solid var(--map-surface);
  border-radius: 50%;
  background: var(--marker-color);
}

.site-map-pin {
  inset: 7px;
}

.site-map-marker > .site-map-pin::before {
  border-bottom-right-radius: 2px;
  box-shadow: 1px 1px 4px var(--map-shadow);
  transform: rotate(45deg);
}

.site-map-pin:empty::after {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentColor;
}

.site-map-cluster {
  inset: 4px;
  font-size: 13px;
}

.site-map-position {
  inset: 15px;
}

/* The halo. */
.site-map-cluster::after,
.site-map-position::after {
  content: '';
  position: absolute;
  inset: -5px;
  z-index: -2;
  border-radius: 50%;
  background: var(--marker-color);
  opacity: 0.3;
}
