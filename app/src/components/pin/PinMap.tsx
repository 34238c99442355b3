import {useFocusEffect} from '@react-navigation/native';
import {Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import type {Pin} from '@rvt/rules';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useClient, useObservable} from '../../context/ClientContext';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import {RADIUS, useColors} from '../../theme';
import {Button} from '../controls/Button';
import {Icon} from '../display/Icon';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';

export interface PinMapProps {
  pin: Pin | null;
  /** Without it the map is only for looking. */
  onPick?: (pin: Pin) => void;
}

const ZOOM = {street: 16, town: 12, world: 1};
const PIN_TIP = {x: 0.5, y: 1};

/** Tile requests tell Mapbox the street, so nothing of it starts until the user asks for the map. */
export function PinMap(props: PinMapProps): ReactElement | null {
  const token = useObservable(useClient().config)?.mapboxToken;
  const [shown, setShown] = useState(false);
  // A screen stays mounted under the next one and behind other tabs, where its map would keep its memory.
  useFocusEffect(useCallback(() => () => setShown(false), []));
  if (!token) {
    return null;
  }
  const show = async (): Promise<void> => {
    await setAccessToken(token);
    // In this order: on Android the switch needs the token.
    setTelemetryEnabled(false);
    setShown(true);
  };
  return shown ? (
    <>
      <StreetMap {...props} />
      <Button kind="outline" icon="map" title={t('device.map.hide')} onPress={() => setShown(false)} />
    </>
  ) : (
    <>
      <Button kind="outline" icon="map" title={t('device.map.show')} onPress={show} />
      <Text variant="small" tone="secondary">
        {t('device.map.privacy')}
      </Text>
    </>
  );
}

function StreetMap({pin, onPick}: PinMapProps): ReactElement {
  const colors = useColors();
  const {homeLat, homeLng} = useAccount().me;
  const [failed, setFailed] = useState(false);
  const place = pin ? [pin.lng, pin.lat] : undefined;
  const home = homeLat === null || homeLng === null ? undefined : [homeLng, homeLat];
  const zoomLevel = place ? ZOOM.street : home ? ZOOM.town : ZOOM.world;
  return (
    <>
      {failed && <Notice tone="warning" text={t('device.map.failed')} />}
      {onPick && <Text tone="secondary">{t('device.map.pick')}</Text>}
      <View style={styles.frame}>
        <MapView
          style={styles.map}
          scaleBarEnabled={false}
          // Otherwise Android gives a drag to the screen's own scrolling.
          requestDisallowInterceptTouchEvent
          onMapLoadingError={() => setFailed(true)}
          onPress={({geometry: {coordinates}}) => onPick?.({lat: coordinates[1]!, lng: coordinates[0]!})}>
          <Camera defaultSettings={{centerCoordinate: place ?? home, zoomLevel}} centerCoordinate={place} />
          {place && (
            <MarkerView coordinate={place} anchor={PIN_TIP} allowOverlap>
              <Icon name="place" size={40} color={colors.primary} />
            </MarkerView>
          )}
        </MapView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {height: 280, borderRadius: RADIUS, overflow: 'hidden'},
  map: {flex: 1},
});
