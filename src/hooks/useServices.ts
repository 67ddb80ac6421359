import { ServicesContext } from '../providers/appContexts';
import type { AppServices } from '../services/AppServices';
import { useRequiredContext } from '../ui/useRequiredContext';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
