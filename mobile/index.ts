import './global.css';

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, useEffect } from 'react';

import App from './App';
import { registerRefreshTriggers } from './services/background/registerRefreshTriggers';
import { createNativeServices } from './services/createNativeServices';
import { listenToNoticeTaps } from './services/notification/notifeeService';
import { createAppStore } from './stores/createAppStore';

// A background launch runs this file too, and on Android renders nothing.
const store = createAppStore(createNativeServices());
registerRefreshTriggers(store);
const noticeTaps = listenToNoticeTaps();

function Root(): ReactElement {
  // Android keeps this module alive after its activity is destroyed.
  useEffect(() => () => noticeTaps.setCanOpenLinks(false), []);
  return createElement(App, { store, onReady: () => noticeTaps.setCanOpenLinks(true) });
}

registerRootComponent(Root);
