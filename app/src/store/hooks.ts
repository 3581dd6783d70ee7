import { useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from '.';
import { ServicesContext } from './services';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
/** For reading the state at the moment of an event, without redrawing when it changes. */
export const useAppStore = useStore.withTypes<AppStore>();
export const useServices = () => useContext(ServicesContext)!;
