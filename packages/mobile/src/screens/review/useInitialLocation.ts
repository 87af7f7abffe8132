import { useState } from 'react';
import { useAdapters, useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';
import { createDraftLocation } from '../../domain/review/createDraftLocation';
import { getDefaultNickname } from '../../domain/review/defaultNickname';
import { sanitizeText } from '../../domain/text';
import type { SignScan } from '../../services/photos/PhotoService';

/** Creates the location once, so that its id is the same on every tap on Save. */
export function useInitialLocation(scan: SignScan | null): Location {
  const { clock } = useAdapters();
  const { store } = useServices();
  const [location] = useState(() =>
    createDraftLocation(
      {
        nickname: getDefaultNickname(store.getState().locations),
        timezone: clock.getTimezone(),
        photoLocalUri: scan?.photoPath ?? null,
        rawText:
          scan?.reading.lines
            .map(({ text }) => sanitizeText(text))
            .join('\n') ?? '',
        rules: scan?.reading.rules ?? [],
      },
      clock.getNow()
    )
  );
  return location;
}
