import { Camera, GeoJSONSource, Images, Layer, Map } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import PIN_PICTURES from '../../../assets/pins';
import { dragLimit, MAX_ZOOM, MOVE_MS, nearestPinId, tapBox } from './camera';
import { mapStyle } from './mapStyle';
import { overlays, TAPPED_LAYERS } from './overlays';

export function MapCanvas({ info, files, data, view, onSelect, onFail }) {
  const map = useRef(null);
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  // A new style would reload the whole map.
  const [first] = useState(() => ({
    style: mapStyle(info, files),
    overlays: overlays(info),
    view: { bounds: view.bounds, padding: view.padding },
  }));

  const move = useEffectEvent(() =>
    camera.current.fitBounds(view.bounds, {
      padding: view.padding,
      duration: MOVE_MS,
      easing: 'ease',
    }),
  );
  useEffect(() => {
    if (ready) move();
  }, [ready, view.key]);

  async function select({ nativeEvent: { point, lngLat } }) {
    const [pins, dots] = await Promise.all(
      TAPPED_LAYERS.map((layers) => map.current.queryRenderedFeatures(tapBox(point), { layers })),
    );
    onSelect?.(nearestPinId(pins.length ? pins : dots, lngLat));
  }

  return (
    <Map
      ref={map}
      testID="park-map"
      mapStyle={first.style}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={select}
      onDidFinishLoadingStyle={() => setReady(true)}
      onDidFailLoadingMap={onFail}
    >
      <Camera
        ref={camera}
        initialViewState={first.view}
        minZoom={info.minZoom}
        maxZoom={MAX_ZOOM}
        maxBounds={dragLimit(info.bounds)}
      />
      <Images images={PIN_PICTURES} />
      {first.overlays.map(({ source, beforeId, layers }) => (
        <GeoJSONSource key={source} id={source} data={data[source]}>
          {layers.map((layer) => (
            <Layer key={layer.id} beforeId={beforeId} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}
