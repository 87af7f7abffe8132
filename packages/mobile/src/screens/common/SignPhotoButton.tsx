import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAdapters } from '../../context/DependencyContext';
import { useTheme } from '../../context/ThemeContext';
import { useStackNavigation } from '../../navigation/routes';
import { radii } from '../../theme/tokens';

interface SignPhotoButtonProps {
  photoPath: string | null;
  width: number;
}

/** A 3:4 thumbnail that opens the full photo, or a placeholder without one. */
export function SignPhotoButton({
  photoPath,
  width,
}: SignPhotoButtonProps): ReactNode {
  const { colors } = useTheme();
  const { photoStorage } = useAdapters();
  const navigation = useStackNavigation();
  const style = [
    styles.frame,
    { width, height: (width * 4) / 3, backgroundColor: colors.field },
  ];

  if (photoPath === null) {
    return (
      <View accessible role="img" aria-label="No photo" style={style}>
        <Icon source={ImageOff} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label="View the photo of the sign"
      onPress={() => navigation.navigate('Photo', { photoPath })}
      style={style}
    >
      <Image
        source={{ uri: photoStorage.resolveUri(photoPath) }}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.option,
    overflow: 'hidden',
  },
});
