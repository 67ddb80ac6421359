import { CameraControls } from '../camera/CameraControls';
import type { PreviewServices } from '../preview/createPreviewServices';
import { ClockControls } from './ClockControls';
import { DataControls } from './DataControls';
import { OutcomeControls } from './OutcomeControls';
import { SharedText } from './SharedText';

export function PreviewControls({ services }: { services: PreviewServices }) {
  return (
    <>
      <h1>Hourtag preview</h1>
      <p>The phone app, running on stand-in services.</p>
      <SharedText sharing={services.sharing} />
      <DataControls />
      <ClockControls clock={services.clock} />
      <OutcomeControls services={services} />
      <CameraControls camera={services.camera} />
    </>
  );
}
