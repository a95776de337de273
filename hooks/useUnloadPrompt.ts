import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before it leaves or reloads the page while `isActive`. */
export function useUnloadPrompt(isActive: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isActive) return;
    const requestPrompt = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestPrompt);
    return () => window.removeEventListener('beforeunload', requestPrompt);
  }, [isActive]);
}
