import 'leaflet/dist/leaflet.css';
import './map.css';
import { lazy, Suspense } from 'react';
import type { MapProps } from './shapes';

/** Leaflet is slow to load, and most screens have no map. */
const LeafletMap = lazy(async () => ({ default: (await import('./leaflet-map.web')).LeafletMap }));

export function RouteMap(props: MapProps) {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
