/* Leaflet's controls in the app's colours, which leaflet-map.web.tsx sets. */
.leaflet-container .leaflet-bar.leaflet-control-zoom {
  border: 1px solid var(--line);
  border-radius: 16px;
  overflow: hidden;
  box-shadow: none;
}
.leaflet-container .leaflet-bar a {
  border-color: var(--line);
  background: var(--card);
  color: var(--ink);
  font-weight: 400;
}
