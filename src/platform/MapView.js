import { convertToRadians } from '@rambla/domain';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import NativeMapView, { Circle, Marker, UrlTile } from 'react-native-maps';
import { useTheme } from '../theme/ThemeProvider.js';
import { DURATIONS_MS } from '../theme/themes.js';
import { getLngDegreesPerPoint } from '../utils/mapCamera.js';

const TILE_IMAGE_SIDE_PIXELS = 512;

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

// A map zooms out until it holds the whole region, so the region is flatter than any map in the app.
const REGION_ASPECT_RATIO = 4;

/** The region is as wide as the map. Regions work on both map providers; zoom levels do not. */
function convertToRegion(camera, mapWidth) {
  const longitudeDelta = mapWidth * getLngDegreesPerPoint(camera.zoom);
  const latitudeDelta = (longitudeDelta * Math.cos(convertToRadians(camera.lat))) / REGION_ASPECT_RATIO;
  return { ...convertToCoordinate(camera), latitudeDelta, longitudeDelta };
}

function convertToCamera({ latitude, longitude, longitudeDelta }, mapWidth) {
  // Android reports a negative delta for a region that spans the 180th meridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, zoom: Math.log2((mapWidth * getLngDegreesPerPoint(0)) / lngSpan) };
}

/** Styles Google's base map like the bundled tiles. Apple's follows `userInterfaceStyle`. */
function createBaseMapStyle({ colors }) {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.background }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textPrimary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  ];
}

/** A map that fills its parent and moves whenever `camera` is a new object. `tileLayers` cover the base map. */
export function MapView({ camera, tileLayers, onPress, onCameraChange, children }) {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current.animateToRegion(convertToRegion(camera, width), DURATIONS_MS.medium);
    }
  }, [camera, isReady, width]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A press on a marker also reaches the map.
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(camera, width)}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={theme.name}
      customMapStyle={createBaseMapStyle(theme)}
      showsPointsOfInterests={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onRegionChangeComplete={(region) => onCameraChange?.(convertToCamera(region, width))}
    >
      {tileLayers.map((layer) => (
        <UrlTile
          key={layer.id}
          urlTemplate={layer.urlTemplate}
          tileSize={TILE_IMAGE_SIDE_PIXELS}
          minimumZ={layer.minZoom}
          // Not `maximumNativeZ`: with it, Android's tile provider throws for a zoom below `minimumZ`.
          maximumZ={layer.maxZoom}
        />
      ))}
      {children}
    </NativeMapView>
  );
}

/**
 * Draws `children`, a view of `height`, with the fraction `anchorY` of that height on `point`.
 * Android shows a bitmap of the view, which `ref.current.redraw()` renews.
 */
export function MapMarker({ ref, point, height, anchorY, zIndex, label, onPress, children }) {
  return (
    <Marker
      ref={Platform.OS === 'android' ? ref : null}
      coordinate={convertToCoordinate(point)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

export function MapCircle({ center, radiusMeters, fillColor, strokeColor }) {
  return (
    <Circle
      center={convertToCoordinate(center)}
      radius={radiusMeters}
      fillColor={fillColor}
      strokeColor={strokeColor}
      zIndex={1}
    />
  );
}
