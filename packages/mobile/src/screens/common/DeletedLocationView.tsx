import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { useStackNavigation } from '../../navigation/routes';

export function DeletedLocationView(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <MessageScreen
      icon={MapPinOff}
      title="This spot was deleted"
      message="It was deleted on another device, so its alerts are off."
    >
      <Button
        label="Back to Saved"
        onPress={() => navigation.popTo('Tabs', { screen: 'Saved' })}
      />
    </MessageScreen>
  );
}
