import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { formatClockTime, formatDate } from '../../domain/format/formatTime';
import { useTimeContext } from '../../hooks/useTimeContext';
import { ReparkingSheet } from './ReparkingSheet';
import type { MoveCarFlow } from './useMoveCarFlow';

export function MoveCarSheets({ flow }: { flow: MoveCarFlow }): ReactNode {
  const context = useTimeContext(flow.step?.move.location.timezone);
  if (!flow.step) {
    return null;
  }
  const { name, move } = flow.step;
  if (name === 'chooseParking') {
    return <ReparkingSheet move={move} onClose={flow.closeFlow} />;
  }
  const date = formatDate(move.occurrenceStart, context);
  const time = formatClockTime(move.occurrenceStart, context);
  return (
    <ConfirmSheet
      title={`Moved for ${date}?`}
      message={`The next sweep at ${move.location.nickname} isn’t until ${date} at ${time}. You won’t get any alerts for it.`}
      confirmLabel="Yes, I’ve moved it"
      cancelLabel="Keep my alerts"
      onConfirm={() => flow.completeMove(move)}
      onCancel={flow.closeFlow}
    />
  );
}
