import { type Context, createContext, useContext } from 'react';
import type { Services } from './services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('A hook was used outside its provider.');
  return value;
}

export const useServices = (): Services => useProvided(ServicesContext);
