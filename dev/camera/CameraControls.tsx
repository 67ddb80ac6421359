import type { ChangeEvent } from 'react';
import { useStore } from 'zustand';
import { CAMERA_OUTCOMES, CAMERA_SOURCES } from './CameraSettings';
import type { PreviewCamera } from './createPreviewCamera';

const SELECTS = [
  { name: 'source', label: 'Camera source', options: CAMERA_SOURCES },
  { name: 'outcome', label: 'Camera outcome', options: CAMERA_OUTCOMES },
  {
    name: 'permissionStatus',
    label: 'Camera permission',
    options: ['undetermined', 'granted', 'denied'],
  },
  {
    name: 'permissionAnswer',
    label: 'Permission answer',
    options: ['granted', 'denied', 'pending'],
  },
] as const;

export function CameraControls({ camera }: { camera: PreviewCamera }) {
  const settings = useStore(camera.settings);

  function handlePhotoChange(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) {
      camera.settings.setState({
        source: 'chosenPhoto',
        chosenPhotoUrl: URL.createObjectURL(file),
      });
    }
  }

  return (
    <fieldset>
      <legend>Camera</legend>
      {SELECTS.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select
            value={settings[name]}
            onChange={event =>
              camera.settings.setState({ [name]: event.target.value })
            }
          >
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Photo file
        <input type="file" accept="image/*" onChange={handlePhotoChange} />
      </label>
    </fieldset>
  );
}
