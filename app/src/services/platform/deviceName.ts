import upperFirst from 'lodash/upperFirst';
import {Platform} from 'react-native';

function model(): string {
  if (Platform.OS === 'android') {
    return `${upperFirst(Platform.constants.Brand)} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

/** The kind of phone, never the name that its owner gave it. */
export const deviceName: string | undefined = model();
