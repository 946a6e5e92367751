import Leaflet from 'leaflet';
import { createContext, useCallback, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { createGridLayer, createPackLayer } from './tiles.js';
import { useTheme } from '../../../src/theme/ThemeProvider.js';
import 'leaflet/dist/leaflet.css';

// The browser's stand-in for src/platform/MapView.js, with the same props.

const MAP_OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  keyboard: false,
  fadeAnimation: false,
  worldCopyJump: true,
  trackResize: false,
  minZoom: 2,
  maxZoom: 17,
};

const MapContext = createContext(null);

function useLayer(map, layer) {
  useEffect(() => {
    map?.addLayer(layer);
    return () => {
      layer.remove();
    };
  }, [layer, map]);
}

export function MapView({ camera, tileLayers, onPress, onCameraChange, children }) {
  const { colors } = useTheme();
  const [map, setMap] = useState(null);

  const attachMap = useCallback((element) => {
    const leafletMap = Leaflet.map(element, MAP_OPTIONS);
    // A hidden screen has no size, and must keep its centre.
    const resizeObserver = new ResizeObserver(() => element.clientWidth > 0 && leafletMap.invalidateSize());
    resizeObserver.observe(element);
    setMap(leafletMap);
    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, []);

  const handleClick = useEffectEvent(({ latlng }) => onPress?.({ ...latlng.wrap() }));
  const handleMoveEnd = useEffectEvent(() =>
    onCameraChange?.({ ...map.getCenter().wrap(), zoom: map.getZoom() }),
  );
  useEffect(() => {
    map?.on({ click: (event) => handleClick(event), moveend: () => handleMoveEnd() });
  }, [map]);

  useEffect(() => {
    map?.setView(camera, camera.zoom, { animate: false });
  }, [camera, map]);

  useLayer(
    map,
    useMemo(
      () => Leaflet.layerGroup([createGridLayer(colors), ...tileLayers.map(createPackLayer)]),
      [colors, tileLayers],
    ),
  );

  return (
    <>
      <div
        ref={attachMap}
        data-testid="map"
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.background }}
      />
      {map && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}

export function MapMarker({ point: { lat, lng }, anchorY, zIndex, label, onPress, children }) {
  const [element] = useState(() => document.createElement('div'));
  const marker = useMemo(() => {
    const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
    // With a listener of its own, a click on the marker does not reach the map.
    return Leaflet.marker({ lat, lng }, { icon, keyboard: false, zIndexOffset: zIndex * 1000 }).on(
      'click',
      () => {},
    );
  }, [element, lat, lng, zIndex]);
  useLayer(useContext(MapContext), marker);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onClick={onPress}
      style={{ display: 'flex', width: 'max-content', transform: `translate(-50%, ${-anchorY * 100}%)` }}
    >
      {children}
    </div>,
    element,
  );
}

export function MapCircle({ center: { lat, lng }, radiusMeters, fillColor, strokeColor }) {
  const circle = useMemo(
    () =>
      Leaflet.circle(
        { lat, lng },
        {
          radius: radiusMeters,
          fillColor,
          fillOpacity: 1,
          color: strokeColor,
          weight: 1,
          interactive: false,
        },
      ),
    [fillColor, lat, lng, radiusMeters, strokeColor],
  );
  useLayer(useContext(MapContext), circle);
  return null;
}
