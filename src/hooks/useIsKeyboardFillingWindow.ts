import { useEffect, useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';

/** The height that a header, one field and a footer need. */
const MIN_FORM_HEIGHT = 260;

/** True while the keyboard leaves less than MIN_FORM_HEIGHT above it, as on a phone in landscape. */
export function useIsKeyboardFillingWindow(): boolean {
  const [isFillingWindow, setIsFillingWindow] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
        setIsFillingWindow(Dimensions.get('window').height - endCoordinates.height < MIN_FORM_HEIGHT);
      }),
      Keyboard.addListener('keyboardDidHide', () => setIsFillingWindow(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isFillingWindow;
}
