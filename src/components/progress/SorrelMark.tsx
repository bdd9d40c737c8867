import { Image } from 'expo-image';
import { View } from 'react-native';

/** Decorative: the app's leaf, in the colors for a dark background. */
export function SorrelMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Image alt="" source={require('../../../assets/icons/splash-dark.png')} style={{ width: size, height: size }} />
    </View>
  );
}
