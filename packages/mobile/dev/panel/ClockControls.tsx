import type { ReactNode } from 'react';
import type { Clock } from '../../src/adapters/Clock';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { formatLocalTime, parseLocalTime } from '../../test/builders';
import { usePreviewSettings } from '../previewSettings';
import { usePolling } from './usePolling';

function setPreviewTime(timeMs: number): void {
  usePreviewSettings.setState({ clockOffsetMs: timeMs - Date.now() });
}

function submitTime(form: FormData): void {
  setPreviewTime(parseLocalTime(form.get('time') as string).getTime());
}

export function ClockControls({ clock }: { clock: Clock }): ReactNode {
  usePolling();
  const advanceClock = (durationMs: number): void =>
    setPreviewTime(clock.getNow().getTime() + durationMs);
  return (
    <fieldset>
      <legend>Clock: {formatLocalTime(clock.getNow())} in San Francisco</legend>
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
    </fieldset>
  );
}
