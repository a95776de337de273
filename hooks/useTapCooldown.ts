import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

/** Longer than the interval of a double tap. */
const COOLDOWN_MS = 350;

export interface TapCooldown {
  style: ViewStyle;
  startCooldown: () => void;
}

/** Blocks taps briefly, so that the second half of a double tap cannot hit a control that moved under the finger. */
export function useTapCooldown({ startsAtMount }: { startsAtMount: boolean }): TapCooldown {
  const [isBlocking, setIsBlocking] = useState(startsAtMount);

  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setIsBlocking(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return { style: isBlocking ? styles.blocked : {}, startCooldown: () => setIsBlocking(true) };
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
