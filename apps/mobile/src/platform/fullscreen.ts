import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { BackHandler } from 'react-native';
import { holdPortrait } from './appearance';

// A tablet in split view refuses to turn. The picture then fills the window as it stands.
const carryOn = (): void => undefined;

/**
 * Turns the screen to landscape until the returned function is called. `onLeave` runs when the
 * student asks the system to leave, as with Android's back gesture.
 */
export function holdFullscreen(onLeave: () => void): () => void {
  const turned = lockAsync(OrientationLock.LANDSCAPE).catch(carryOn);
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onLeave();
    return true;
  });
  return () => {
    back.remove();
    turned.then(holdPortrait).catch(carryOn);
  };
}
