// Must stay first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {nativeAdapters} from './src/platform/native/nativeAdapters';

function Root() {
  return createElement(App, {adapters: nativeAdapters});
}

AppRegistry.registerComponent(appName, () => Root);
