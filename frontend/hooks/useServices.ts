import type { Services } from '../services/ports';
import { useAppContainer } from './useAppContainer';

export function useServices(): Services {
  return useAppContainer().services;
}
