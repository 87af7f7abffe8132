import { useState } from 'react';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useAdapters, useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';
import { hasSweepEndedRecently } from '../../domain/schedule/adjacentSweeps';
import type { LocationStatus } from '../../domain/schedule/status';

export interface CarMove {
  location: Location;
  occurrenceStart: string;
}

export interface MoveCarFlow {
  step: { name: 'confirmEarlyMove' | 'chooseParking'; move: CarMove } | null;
  startMove: (locationStatus: LocationStatus) => void;
  completeMove: (move: CarMove) => void;
  closeFlow: () => void;
}

/** The steps after "I've moved my car". Render them with `MoveCarSheets`. */
export function useMoveCarFlow(): MoveCarFlow {
  const { locations } = useServices();
  const { clock } = useAdapters();
  const [step, setStep] = useState<MoveCarFlow['step']>(null);

  function completeMove(move: CarMove): void {
    locations
      .markMoved(move.location.id, move.occurrenceStart)
      .then(
        () => setStep({ name: 'chooseParking', move }),
        showWriteErrorToast
      );
  }

  function startMove({ location, status, occurrence }: LocationStatus): void {
    if (!occurrence) {
      return;
    }
    const move = { location, occurrenceStart: occurrence.start };
    // Without this, a tap just after one sweep ends would silence the next.
    const isEarly =
      status === 'clear' ||
      (status === 'soon' && hasSweepEndedRecently(location, clock.getNow()));
    if (isEarly) {
      setStep({ name: 'confirmEarlyMove', move });
    } else {
      completeMove(move);
    }
  }

  return { step, startMove, completeMove, closeFlow: () => setStep(null) };
}
