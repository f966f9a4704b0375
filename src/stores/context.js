import {getEnv} from 'mobx-state-tree';
import {createContext, useContext} from 'react';

const StoreContext = createContext(null);

export const StoreProvider = StoreContext.Provider;

export const useStore = () => useContext(StoreContext);

export const useDevice = () => getEnv(useStore()).device;
