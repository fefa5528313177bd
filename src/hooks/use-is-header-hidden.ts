import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BREAKPOINTS } from '@/constants/layout';

/** On a phone in landscape, the keyboard leaves no room for both a header and the focused input. */
export function useIsHeaderHidden(): boolean {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return isKeyboardVisible && height < BREAKPOINTS.shortWindow;
}
