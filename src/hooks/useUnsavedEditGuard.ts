import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/**
 * While `hasUnsavedEdits`, the Back button, Android's back and iOS's back gesture leave the screen
 * only if `confirmLeave` resolves with true.
 */
export function useUnsavedEditGuard(
  hasUnsavedEdits: boolean,
  confirmLeave: () => Promise<boolean>,
): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void confirmLeave().then((canLeave) => {
      // The action records that this screen has seen it, so it is not intercepted again.
      if (canLeave) navigation.dispatch(data.action);
    });
  });
}
