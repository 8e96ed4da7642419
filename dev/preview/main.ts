// The preview's entry point. It hands browser stand-ins to the same App that
// the phone runs. docs/development.md lists the URL parameters.
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createBrowserAdapters} from './createBrowserAdapters';
import {simulateFontScale} from './simulateFontScale';
import {suppressClickAfterDrag} from './suppressClickAfterDrag';

const parameters = new URLSearchParams(location.search);
const adapters = await createBrowserAdapters(parameters);
suppressClickAfterDrag();
if (parameters.has('fontScale')) {
  simulateFontScale(Number(parameters.get('fontScale')));
}

AppRegistry.registerComponent(
  'Stockohm',
  () => () => createElement(App, {adapters}),
);
AppRegistry.runApplication('Stockohm', {
  rootTag: document.getElementById('root'),
});
