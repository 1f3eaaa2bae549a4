import 'react-native-get-random-values';
import './global.css';

import {AppRegistry} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '@/App';
import {createNativeServices} from '@/services/native';

import {name as appName} from './app.json';

const services = createNativeServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
