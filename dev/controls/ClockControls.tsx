import moment from 'moment';
import { useState } from 'react';
import type { PreviewServices } from '../preview/createPreviewServices';
import { writePreviewParameter } from '../preview/previewSettings';
import { emitForegroundEvent } from './emitForegroundEvent';

const INPUT_FORMAT = moment.HTML5_FMT.DATETIME_LOCAL;

export function ClockControls({ clock }: Pick<PreviewServices, 'clock'>) {
  const [timeText, setTimeText] = useState(() =>
    moment(clock.getCurrentTime()).format(INPUT_FORMAT),
  );

  function changeTime(nextTimeText: string): void {
    setTimeText(nextTimeText);
    const time = moment(nextTimeText, INPUT_FORMAT, true);
    if (time.isValid()) {
      clock.setTime(time.toDate());
      writePreviewParameter('time', nextTimeText);
      emitForegroundEvent();
    }
  }

  function addDay(): void {
    changeTime(
      moment(clock.getCurrentTime()).add(1, 'day').format(INPUT_FORMAT),
    );
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      <label>
        Date
        <input
          type="datetime-local"
          value={timeText}
          onChange={event => changeTime(event.target.value)}
        />
      </label>
      <button onClick={addDay}>+1 day</button>
    </fieldset>
  );
}
