import { useState } from 'react';
import { applyOutcomes } from '../preview/applyOutcomes';
import type { PreviewServices } from '../preview/createPreviewServices';
import {
  type PreviewParameters,
  previewSettingsSchema,
  readPreviewSettings,
  writePreviewParameter,
} from '../preview/previewSettings';
import { emitForegroundEvent } from './emitForegroundEvent';
import { SelectField } from './SelectField';

const FIELDS = [
  { name: 'rates', label: 'Rates' },
  { name: 'store', label: 'App store' },
  { name: 'purchase', label: 'Purchase' },
  { name: 'ads', label: 'Ads' },
  { name: 'storage', label: 'Storage' },
  { name: 'crashUpload', label: 'Crash upload' },
  { name: 'sharing', label: 'Sharing' },
  { name: 'recognizer', label: 'Recognizer' },
] as const;

export function OutcomeControls({ services }: { services: PreviewServices }) {
  const [settings, setSettings] = useState(readPreviewSettings);
  const { billing, errorSource } = services;

  function changeSetting(name: keyof PreviewParameters, value: string): void {
    writePreviewParameter(name, value);
    const nextSettings = readPreviewSettings();
    setSettings(nextSettings);
    applyOutcomes(services, nextSettings);
    emitForegroundEvent();
  }

  return (
    <fieldset>
      <legend>Services</legend>
      <label>
        Offline
        <input
          type="checkbox"
          checked={settings.offline}
          onChange={event =>
            changeSetting('offline', String(event.target.checked))
          }
        />
      </label>
      {FIELDS.map(({ name, label }) => (
        <SelectField
          key={name}
          label={label}
          options={previewSettingsSchema.shape[name].unwrap().options}
          value={settings[name]}
          onChange={value => changeSetting(name, value)}
        />
      ))}
      <button onClick={billing.completePendingPurchase}>
        Complete pending purchase
      </button>
      <button onClick={billing.refundPurchase}>Refund</button>
      <button
        onClick={() =>
          errorSource.emitError(new Error('Simulated uncaught error'))
        }
      >
        Report an uncaught error
      </button>
    </fieldset>
  );
}
