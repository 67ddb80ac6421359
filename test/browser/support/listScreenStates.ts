import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { ScreenState } from './ScreenState';

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Returns the `STATES` export of each file in `states/`, named `<file name>-<state name>`. */
export function listScreenStates(): ScreenState[] {
  return readdirSync(STATES_DIRECTORY).flatMap(fileName => {
    const states: ScreenState[] = require(
      path.join(STATES_DIRECTORY, fileName),
    ).STATES;
    const area = path.parse(fileName).name;
    return states.map(state => ({ ...state, name: `${area}-${state.name}` }));
  });
}
