import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../src/ui/App';
import { createDevServices } from './createDevServices';
import { DevTools } from './DevTools';
import { getUrlParameter } from './urlParameters';

const services = createDevServices();

function DevApp(): ReactNode {
  return <App services={services}>{getUrlParameter('tools') !== 'off' && <DevTools />}</App>;
}

registerRootComponent(DevApp);
