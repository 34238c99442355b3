import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {listenForTaps} from './src/services/device/push';

listenForTaps();
AppRegistry.registerComponent(name, () => App);
