import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { deviceServices } from '@/app/deviceServices';
import { createAppStore } from '@/store/createAppStore';

const store = createAppStore(deviceServices);
// Reading starts before React does, so the first render can already be the card.
void store.actions.open();

registerRootComponent(() => createElement(App, { store }));
