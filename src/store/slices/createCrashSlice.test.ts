import { createTestServices } from '../../../test/support/createTestServices';
import { launchStore } from '../../../test/support/launchStore';
import { createCrashReport } from '../../services/crash/createCrashReport';

const REPORT = createCrashReport(new Error());

it('removes a stored report on opt-out', async () => {
  const services = createTestServices({ data: { pendingCrashReport: REPORT } });
  const store = await launchStore(services);

  await store.actions.setCrashReportingEnabled(false);

  expect(services.storage.values.pendingCrashReport).toBe('null');
});

it('sends nothing while an opt-out is being written', async () => {
  const services = createTestServices();
  const { actions } = await launchStore(services);

  await Promise.all([
    actions.setCrashReportingEnabled(false),
    actions.sendCrashReport(REPORT),
  ]);

  expect(services.crashSink.attemptCount).toBe(0);
});

it('sends nothing when the stored choice cannot be read', async () => {
  const services = createTestServices();
  services.storage.outcome = 'readError';
  const store = await launchStore(services);

  await store.actions.sendCrashReport(REPORT);

  expect(services.crashSink.attemptCount).toBe(0);
});
