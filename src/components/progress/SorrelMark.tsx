import { Image } from 'expo-image';

/** The app's leaf, in the colors for a dark background. */
export function SorrelMark({ size }: { size: number }) {
  return (
    <Image alt="" source={require('../../../assets/icons/splash-dark.png')} style={{ width: size, height: size }} />
  );
}
