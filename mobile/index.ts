import './global.css';

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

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
  // App mounts its navigator, which receives links, once the store has hydrated.
  const isHydrated = useStore(store, (state) => state.isHydrated);
  useEffect(() => {
    noticeTaps.setCanOpenLinks(isHydrated);
    return () => noticeTaps.setCanOpenLinks(false);
  }, [isHydrated]);
  return createElement(App, { store });
}

registerRootComponent(Root);
