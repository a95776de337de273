import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useUnloadPrompt } from './useUnloadPrompt';

export interface DiscardGuard {
  /** True while an attempt to leave the screen awaits the user's answer. */
  isConfirmationOpen: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Runs `task`, and closes the screen without asking if it succeeds. Does nothing once the screen is closing. */
  closeAfter: (task: () => Promise<boolean>) => Promise<void>;
}

/** Intercepts the back button, the back gesture and Android's back key while there are unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isClosingRef = useRef(false);

  useUnloadPrompt(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  async function closeAfter(task: () => Promise<boolean>): Promise<void> {
    // The screen stays tappable during its closing transition.
    if (isClosingRef.current || !(await task()) || !navigation.isFocused()) return;
    isClosingRef.current = true;
    navigation.goBack();
  }

  return {
    isConfirmationOpen: blockedAction !== undefined,
    discardChanges,
    keepEditing: () => setBlockedAction(undefined),
    closeAfter,
  };
}
