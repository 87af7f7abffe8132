import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { useAdapters } from '../../context/DependencyContext';
import { useTheme } from '../../context/ThemeContext';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ZoomableImage } from './ZoomableImage';

export function PhotoScreen({
  navigation,
  route,
}: StackScreenProps<'Photo'>): ReactNode {
  const { photoStorage } = useAdapters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.cameraBackground }]}>
      <ZoomableImage
        uri={photoStorage.resolveUri(route.params.photoPath)}
        label="Photo of the sign"
      />
      <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
        <IconButton
          icon={X}
          label="Close photo"
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  closeButton: { position: 'absolute', right: spacing.gutter },
});
