import type { LocalDate } from '../domain/dates/LocalDate';
import type { AppServices } from '../services/AppServices';
import type { AppStore } from '../store/createAppStore';
import { createNamedContext } from '../ui/useRequiredContext';

export const ServicesContext =
  createNamedContext<AppServices>('ServicesContext');
export const StoreContext = createNamedContext<AppStore>('StoreContext');
export const TodayContext = createNamedContext<LocalDate>('TodayContext');
