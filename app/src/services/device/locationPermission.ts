import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

/** On Android the library would ask again, at every reading, someone who allowed only an approximate location. */
export async function mayLocate(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  const {ACCESS_COARSE_LOCATION: rough, ACCESS_FINE_LOCATION: precise} = PermissionsAndroid.PERMISSIONS;
  return (
    (await PermissionsAndroid.check(rough)) ||
    (await PermissionsAndroid.requestMultiple([rough, precise]))[rough] === 'granted'
  );
}
