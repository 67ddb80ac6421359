import about from './about.json';
import ads from './ads.json';
import app from './app.json';
import categories from './categories.json';
import challenge from './challenge.json';
import common from './common.json';
import decision from './decision.json';
import history from './history.json';
import home from './home.json';
import onboarding from './onboarding.json';
import pickers from './pickers.json';
import premium from './premium.json';
import privacy from './privacy.json';
import result from './result.json';
import rewards from './rewards.json';
import savings from './savings.json';
import scanner from './scanner.json';
import settings from './settings.json';
import stats from './stats.json';
import tabs from './tabs.json';
import units from './units.json';
import validation from './validation.json';

export const en = {
  about,
  ads,
  app,
  categories,
  challenge,
  common,
  decision,
  history,
  home,
  onboarding,
  pickers,
  premium,
  privacy,
  result,
  rewards,
  savings,
  scanner,
  settings,
  stats,
  tabs,
  units,
  validation,
};
