import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { isOvernight } from '../../../domain/review/ruleDraft';
import type { RuleFieldProps } from './RuleFieldProps';

export function OvernightConfirmation({
  draft,
  onChange,
}: RuleFieldProps): ReactNode {
  if (!isOvernight(draft) || draft.isOvernightConfirmed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Moon}
      title="Does this sweep run overnight?"
      message="With these times it ends the next day. If that’s wrong, change them."
      actions={[
        {
          label: 'Yes, it runs overnight',
          onPress: () => onChange({ isOvernightConfirmed: true }),
        },
      ]}
    />
  );
}
