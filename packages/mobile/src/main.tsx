import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { useStore } from 'zustand';
import { name as appName } from '../app.json';
import { createNativeAdapters } from './adapters/native/createNativeAdapters';
import { useNativeAppearance } from './adapters/native/useNativeAppearance';
import { App } from './App';
import { createServices } from './services/createServices';

// A background notification event evaluates this module without rendering, so
// the services, which register its handler, are created outside React.
const adapters = createNativeAdapters();
const services = createServices(adapters);

function hideLaunchScreen(): void {
  void BootSplash.hide({ fade: true });
}

function Root(): ReactElement {
  useNativeAppearance(
    useStore(services.store.state, state => state.preferences.appearance)
  );
  return (
    <App adapters={adapters} services={services} onReady={hideLaunchScreen} />
  );
}

AppRegistry.registerComponent(appName, () => Root);
