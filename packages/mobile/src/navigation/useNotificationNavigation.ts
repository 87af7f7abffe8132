import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/DependencyContext';
import { useStackNavigation } from './routes';

/** Opens Location Detail for a tapped notification, also one that launched the app. */
export function useNotificationNavigation(): void {
  const { alerts } = useServices();
  const navigation = useStackNavigation();
  const locationId = useStore(alerts.state, state => state.pressedLocationId);

  useEffect(() => {
    if (locationId) {
      alerts.clearPressedLocation();
      navigation.navigate('LocationDetail', { locationId });
    }
  }, [alerts, locationId, navigation]);
}
