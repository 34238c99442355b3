import './src/i18n/pluralRules';
import {followTimeZone} from '@rvt/rules';
import {useEffect} from 'react';
import {AppRegistry, Linking} from 'react-native';
import App from './App';
import {name} from './app.json';
import {client} from './src/services';
import {syncInBackground} from './src/services/device/backgroundSync';
import {listenForTaps} from './src/services/device/push';
import {timeZone} from './src/services/platform/locale';

/** iOS hands over the link that opened the app as a prop. `App` is listening by the time this effect runs. */
function Root({link}) {
  useEffect(() => {
    if (link) {
      Linking.emit('url', {url: link});
    }
  }, [link]);
  return <App />;
}

// These run with no screen too, when the system starts the app for a background sync.
followTimeZone(timeZone);
listenForTaps();
syncInBackground(client);
AppRegistry.registerComponent(name, () => Root);
