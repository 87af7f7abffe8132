import type { Adapters } from '../../adapters/Adapters';
import { buildCalendar } from '../../domain/calendar/buildCalendar';
import type { Location } from '../../domain/location';
import type { Store } from '../../store/Store';

export class CalendarService {
  constructor(
    private readonly store: Store,
    private readonly adapters: Pick<Adapters, 'clock' | 'fileSharer'>
  ) {}

  async shareCalendar(location: Location): Promise<'shared' | 'noSweeps'> {
    const { clock, fileSharer } = this.adapters;
    const { leadMinutes } = this.store.getState().alertSettings;
    const content = buildCalendar(location, leadMinutes, clock.getNow());
    if (content === null) {
      return 'noSweeps';
    }
    await fileSharer.shareFile({
      fileName: 'street-sweeping.ics',
      mimeType: 'text/calendar',
      content,
    });
    return 'shared';
  }
}
