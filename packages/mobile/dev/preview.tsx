// The browser preview's entry point: the phone's <App> with stand-in adapters.

import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { ControlPanel } from './panel/ControlPanel';
import { createPreviewDevice } from './standIns/createPreviewDevice';

const { adapters, fakes } = createPreviewDevice();
const services = createServices(adapters);

createRoot(document.getElementById('app')!).render(
  <App adapters={adapters} services={services} />
);
createRoot(document.getElementById('panel')!).render(
  <ControlPanel fakes={fakes} services={services} />
);
