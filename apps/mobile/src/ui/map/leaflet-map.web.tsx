import { appSettings } from '@doglife/domain/api/server';
import { callServer } from '@doglife/journal/api/client';
import * as L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { server } from '@/platform/server';
import { useColours } from '../theme';
import { type MapProps, outlinesOf, piecesOf, pinsOf, viewOf } from './shapes';

/** Leaflet takes strings as markup, so text is handed over as an element. */
const asElement = (textContent: string) =>
  Object.assign(document.createElement('span'), { textContent });

export function LeafletMap(props: MapProps) {
  const { accent, card, ink, line, wash } = useColours();
  const box = useRef<HTMLDivElement>(null);
  const drawn = useRef(new Map<string, L.Layer>());
  const [map, setMap] = useState<L.Map | null>(null);
  const [size, setSize] = useState('');

  useEffect(() => {
    if (!box.current) return;
    const created = L.map(box.current, {
      zoomControl: true,
      zoomSnap: 0,
      scrollWheelZoom: false,
      maxZoom: 19,
    });
    created.attributionControl.setPrefix(false);
    const layers = drawn.current;
    let isOpen = true;
    void callServer(server, appSettings, {}).then((settings) => {
      const tiles = settings.ok && settings.value.tiles;
      if (isOpen && tiles)
        L.tileLayer(tiles.url, {
          attribution: asElement(tiles.credit).innerHTML,
          maxZoom: 19,
        }).addTo(created);
    });
    const resizes = new ResizeObserver(() => {
      setMap(created.invalidateSize());
      setSize(String(created.getSize()));
    });
    resizes.observe(box.current);
    return () => {
      isOpen = false;
      resizes.disconnect();
      layers.clear();
      created.remove();
    };
  }, []);

  const { lat, lng, latSpan = 0, lngSpan = 0 } = viewOf(props) ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined || !map?.getSize().x) return;
    const corner = (side: number): L.LatLngTuple => [
      lat + (side * latSpan) / 2,
      lng + (side * lngSpan) / 2,
    ];
    map.fitBounds([corner(-1), corner(1)], { animate: false });
  }, [map, size, lat, lng, latSpan, lngSpan]);

  useEffect(() => {
    if (!map) return;
    const wanted = new Map<string, () => L.Layer>();
    const want = (key: string, make: () => L.Layer) => wanted.set(`${accent} ${key}`, make);
    for (const { key, points } of piecesOf(props.lines))
      want(key, () => L.polyline(points(), { color: accent, weight: 5, interactive: false }));
    for (const { corners, text } of outlinesOf(props)) {
      const style = {
        color: accent,
        weight: 1,
        opacity: 0.4,
        fillOpacity: text ? 0.25 : 0,
        interactive: false,
      };
      want(JSON.stringify([corners, text]), () => L.polygon(corners, style));
    }
    for (const { at, text, onPress } of pinsOf(props)) {
      const html = asElement(text);
      html.style.cssText = `position:absolute;transform:translate(-50%,-50%);white-space:nowrap;max-width:160px;overflow:hidden;text-overflow:ellipsis;padding:1px 7px;border-radius:12px;font:600 12px/18px sans-serif;background:${card};color:${ink};border:1.5px solid ${accent}`;
      want(JSON.stringify([at, text]), () =>
        L.marker(at, {
          icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
          keyboard: false,
          interactive: !!onPress,
        }).on('click', () => onPress?.()),
      );
    }
    const { follow } = props;
    if (follow)
      want(JSON.stringify(follow), () =>
        L.circleMarker(follow, {
          radius: 8,
          color: card,
          fillColor: accent,
          fillOpacity: 1,
          interactive: false,
        }),
      );

    for (const [key, layer] of drawn.current)
      if (!wanted.has(key) && drawn.current.delete(key)) layer.remove();
    for (const [key, make] of wanted)
      if (!drawn.current.has(key)) drawn.current.set(key, make().addTo(map));
  });

  const { onPick, onMoved } = props;
  useEffect(() => {
    if (!map) return;
    const positionOf = (at: L.LatLng) => ({ lat: at.lat, lng: at.wrap().lng });
    const handlers = {
      click: ({ latlng }: L.LeafletMouseEvent) => onPick?.(positionOf(latlng)),
      moveend: () => onMoved?.(positionOf(map.getCenter())),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onPick, onMoved]);

  // The dots show where there are no tiles.
  const background = `radial-gradient(${line} 1.5px, transparent 1.5px) 0 0 / 20px 20px ${wash}`;
  const colours = { '--card': card, '--ink': ink, '--line': line };
  return (
    <div
      ref={box}
      role="group"
      aria-label={props.label}
      style={{ flex: 1, zIndex: 0, background, ...colours }}
    />
  );
}
