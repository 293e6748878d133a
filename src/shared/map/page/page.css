/* The app sets the colours from its theme. */

html,
body,
#map {
  height: 100%;
  margin: 0;
}

/* The grid shows wherever a tile is missing. */
#map {
  background:
    linear-gradient(var(--border) 1px, transparent 1px) center / 48px 48px,
    linear-gradient(90deg, var(--border) 1px, transparent 1px) center / 48px 48px,
    var(--page);
  outline: none;
  user-select: none;
  -webkit-touch-callout: none;
}

#map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 2px solid var(--accent);
  pointer-events: none;
}

/* Turning the hue back after inverting keeps water blue and parks green. */
.dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(1.5) contrast(0.85) saturate(0.6);
}

.ring {
  fill: var(--accent);
  fill-opacity: 0.07;
  stroke: var(--accent);
  stroke-width: 2;
  stroke-dasharray: 2 6;
}
