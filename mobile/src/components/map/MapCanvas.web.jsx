import { Asset } from 'expo-asset';
import maplibre from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import PIN_PICTURES from '../../../assets/pins';
import { dragLimit, MAX_ZOOM, MOVE_MS, nearestPinId, tapBox } from './camera';
import { mapStyle } from './mapStyle';
import { overlays, routeData, TAPPED_LAYERS } from './overlays';

const protocol = new Protocol();
maplibre.addProtocol('pmtiles', protocol.tile);

async function download(address) {
  const reply = await fetch(address);
  if (!reply.ok) throw new Error(`${address} answered ${reply.status}`);
  return reply.blob();
}

/** Loads the tiles whole, as the offline copy cannot serve ranges. Resolves to the pins' pictures. */
export async function prepare(tiles) {
  const [archive, ...pictures] = await Promise.all([
    download(tiles),
    ...Object.entries(PIN_PICTURES).map(async ([name, asset]) => [
      name,
      await createImageBitmap(await download(Asset.fromModule(asset).uri)),
    ]),
  ]);
  protocol.add(new PMTiles(new FileSource(new File([archive], tiles))));
  return pictures;
}

function createMap(container, info, files, view) {
  const map = new maplibre.Map({
    container,
    style: mapStyle(info, files),
    bounds: view.bounds,
    fitBoundsOptions: { padding: view.padding },
    minZoom: info.minZoom,
    maxZoom: MAX_ZOOM,
    maxBounds: dragLimit(info.bounds),
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    // The park's own glyphs cover Japanese, which the device's fonts may not.
    localIdeographFontFamily: false,
    locale: { 'Map.Title': 'Park map' },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  Object.assign(map.getCanvas().style, { position: 'absolute', touchAction: 'none' });
  // Browser tests cannot read a canvas, so they ask the map what it drew.
  map.getCanvas().map = map;
  return map;
}

function addOverlays(map, info, pictures) {
  for (const [name, picture] of pictures) map.addImage(name, picture);
  for (const { source, beforeId, layers } of overlays(info)) {
    map.addSource(source, { type: 'geojson', data: routeData() });
    for (const layer of layers) map.addLayer({ ...layer, source }, beforeId);
  }
}

export function MapCanvas({ info, files, data, view, onSelect, onFail }) {
  const container = useRef(null);
  const sent = useRef({});
  const drawn = useRef(false);
  const [map, setMap] = useState(null);

  const select = useEffectEvent(({ target, point, lngLat }) => {
    const [pins, dots] = TAPPED_LAYERS.map((layers) =>
      target.queryRenderedFeatures(tapBox([point.x, point.y]), { layers }),
    );
    onSelect?.(nearestPinId(pins.length ? pins : dots, lngLat.toArray()));
  });
  const open = useEffectEvent(() => {
    try {
      return createMap(container.current, info, files, view);
    } catch {
      // The browser has no WebGL.
      onFail();
      return null;
    }
  });
  const move = useEffectEvent(() => {
    // Until something is drawn there is nothing to glide from, and gliding would delay the labels.
    const duration = drawn.current ? MOVE_MS : 0;
    map.resize().fitBounds(view.bounds, { padding: view.padding, duration, linear: true });
  });
  const finish = useEffectEvent(({ target }) => {
    addOverlays(target, info, files.pictures);
    setMap(target);
  });

  useEffect(() => {
    const opened = open();
    opened?.once('style.load', (event) => finish(event));
    opened?.once('load', () => (drawn.current = true));
    opened?.on('click', (event) => select(event));
    return () => opened?.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    for (const [source, features] of Object.entries(data)) {
      const text = JSON.stringify(features);
      if (sent.current[source] !== text) map.getSource(source).setData(features);
      sent.current[source] = text;
    }
  }, [map, data]);

  useEffect(() => {
    if (!map) return undefined;
    // A tab that was hidden has no size until it is laid out again.
    const frame = requestAnimationFrame(() => move());
    return () => cancelAnimationFrame(frame);
  }, [map, view.key]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
