import { use } from 'react';
import { ServicesContext } from '@/src/contexts/services';
import type { Services } from '@/src/services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('No services were handed to the app');
  return services;
}
