import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { useTheme } from "../theme/useTheme";
import type { MapViewProps } from "./types";

const KM_PER_LATITUDE_DEGREE = 111;
const STREET_SPAN_KM = 0.6;
/** The visible span in radii: the circle's diameter plus a margin. */
const SPAN_PER_RADIUS = 2.4;
const CIRCLE_FILL_ALPHA = "26";

export function PhoneMapView({ lat, lng, radiusKm }: MapViewProps) {
  const { colors, scheme } = useTheme();
  const center = { latitude: lat, longitude: lng };
  const delta = (radiusKm ? radiusKm * SPAN_PER_RADIUS : STREET_SPAN_KM) / KM_PER_LATITUDE_DEGREE;
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={{ ...center, latitudeDelta: delta, longitudeDelta: delta }}
      userInterfaceStyle={scheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Marker coordinate={center} pinColor={colors.primary} />
      {radiusKm ? (
        <Circle
          center={center}
          radius={radiusKm * 1000}
          strokeColor={colors.primary}
          fillColor={colors.primary + CIRCLE_FILL_ALPHA}
        />
      ) : null}
    </MapView>
  );
}
