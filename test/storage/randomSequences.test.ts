import fc from 'fast-check';
import moment from 'moment';
import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';
import { STORE_OPERATIONS } from './storeOperations';

const steps = fc.record({
  concurrentOperations: fc.array(
    fc.constantFrom(...Object.keys(STORE_OPERATIONS)),
    { minLength: 1, maxLength: 3 },
  ),
  storageOutcome: fc.constantFrom(
    'success',
    'success',
    'success',
    'writeError',
  ),
  clockOffsetHours: fc.integer({ min: -400, max: 900 }),
  isFollowedByRestart: fc.boolean(),
});

it('keeps memory equal to storage through random actions, failures, clock changes and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { minLength: 15, maxLength: 25 }),
      async sequence => {
        const services = createTestServices({ fixture: 'active' });
        let store = await launchStore(services);

        for (const step of sequence) {
          services.clock.setTime(
            moment(services.clock.getCurrentTime())
              .add(step.clockOffsetHours, 'hours')
              .toDate(),
          );
          services.storage.outcome = step.storageOutcome;
          await Promise.allSettled(
            step.concurrentOperations.map(name =>
              STORE_OPERATIONS[name](store, services),
            ),
          );

          const restartedStore = await launchStore(services);
          expect(restartedStore.getState()).toMatchObject({
            loadStatus: 'loaded',
            hasDamagedData: false,
          });
          expect(restartedStore.getData()).toEqual(store.getData());
          if (step.isFollowedByRestart) {
            store = restartedStore;
          }
        }
      },
    ),
    { seed: 20270109, numRuns: 40 },
  );
});
