import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

export interface LeaveGuard {
  isAsking: boolean;
  stay(): void;
  discard(): void;
  /** Lets the next navigation through, after a save. */
  allowLeaving(): void;
}

/** Holds back navigation away from a changed form. `onLeave` runs when it closes. */
export function useLeaveGuard(
  hasChanges: boolean,
  onLeave?: () => void,
): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeavingAllowed = useRef(false);

  function leave(action: NavigationAction): void {
    onLeave?.();
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({data: {action}}) =>
    isLeavingAllowed.current ? leave(action) : setPendingAction(action),
  );

  // Not an unmount effect: Android also unmounts the app behind the camera.
  useEffect(() => {
    return hasChanges || !onLeave
      ? undefined
      : navigation.addListener('beforeRemove', onLeave);
  }, [hasChanges, navigation, onLeave]);

  return {
    isAsking: pendingAction !== null,
    stay: () => setPendingAction(null),
    discard() {
      setPendingAction(null);
      if (pendingAction) {
        leave(pendingAction);
      }
    },
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
