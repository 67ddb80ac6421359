import { persistentStorage } from '../preview/createPreviewStorage';
import {
  previewSettingsSchema,
  readPreviewSettings,
  writePreviewParameter,
} from '../preview/previewSettings';
import { SelectField } from './SelectField';

const FIELDS = [
  { name: 'fixture', label: 'Fixture', emptyLabel: 'none' },
  { name: 'language', label: 'Language', emptyLabel: 'default' },
  { name: 'theme', label: 'Theme', emptyLabel: 'default' },
  { name: 'storedData', label: 'Stored data', emptyLabel: 'intact' },
] as const;

function restartApp(): void {
  window.location.reload();
}

async function resetApp(): Promise<void> {
  await persistentStorage.clear();
  FIELDS.forEach(({ name }) => writePreviewParameter(name, ''));
  restartApp();
}

export function DataControls() {
  const settings = readPreviewSettings();

  return (
    <fieldset>
      <legend>Data</legend>
      {FIELDS.map(({ name, label, emptyLabel }) => (
        <SelectField
          key={name}
          label={label}
          emptyLabel={emptyLabel}
          options={previewSettingsSchema.shape[name].unwrap().options}
          value={settings[name]}
          onChange={value => {
            writePreviewParameter(name, value);
            restartApp();
          }}
        />
      ))}
      <p>With any of these set, changes last until a restart.</p>
      <button onClick={restartApp}>Restart</button>
      <button onClick={resetApp}>Reset to a fresh install</button>
    </fieldset>
  );
}
