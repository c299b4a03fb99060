import {createContext, useContext} from 'react';
import type {Device} from '.';

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('No device was handed to the app');
  }
  return device;
}
