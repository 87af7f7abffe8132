import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconLabel } from './IconLabel';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View accessible role="alert">
      <IconLabel icon={CircleAlert} text={message} color="danger" />
    </View>
  );
}
