import { ServicesContext, useRequiredContext } from '../providers/appContexts';
import type { AppServices } from '../services/AppServices';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
