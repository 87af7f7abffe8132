import type { ReactNode } from 'react';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { formatLocalTime, parseLocalTime } from '../../test/builders';
import { getPreviewTime, usePreviewSettings } from '../previewSettings';
import { usePolling } from './usePolling';

function setPreviewTime(
  timeMs: number,
  isPaused = usePreviewSettings.getState().pausedTimeMs !== null
): void {
  usePreviewSettings.setState({
    clockOffsetMs: timeMs - Date.now(),
    pausedTimeMs: isPaused ? timeMs : null,
  });
}

function advanceClock(durationMs: number): void {
  setPreviewTime(getPreviewTime().getTime() + durationMs);
}

function submitTime(form: FormData): void {
  setPreviewTime(parseLocalTime(form.get('time') as string).getTime());
}

export function ClockControls(): ReactNode {
  usePolling();
  const isPaused = usePreviewSettings(state => state.pausedTimeMs !== null);
  return (
    <fieldset>
      <legend>
        Clock: {formatLocalTime(getPreviewTime())} in San Francisco
      </legend>
      <form action={submitTime}>
        <input
          type="datetime-local"
          name="time"
          aria-label="New time"
          defaultValue="2026-05-13T12:00"
          required
        />{' '}
        <button>Set clock</button>
      </form>
      <div>
        <button onClick={() => advanceClock(HOUR_MS)}>+1 hour</button>{' '}
        <button onClick={() => advanceClock(DAY_MS)}>+1 day</button>{' '}
        <button onClick={() => setPreviewTime(Date.now())}>Real time</button>
      </div>
      <label>
        Paused
        <input
          type="checkbox"
          checked={isPaused}
          onChange={({ target }) =>
            setPreviewTime(getPreviewTime().getTime(), target.checked)
          }
        />
      </label>
    </fieldset>
  );
}
