import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatNote, formatSpokenNote } from '@/rules/tuning/names';
import type { Note } from '@/rules/tuning/notes';

interface StringRowProps {
  notes: readonly Note[];
  /** The string that is sounding. */
  detectedNote: Note | null;
  lockedNote: Note | null;
  onLock: (note: Note | null) => void;
}

export function StringRow({ notes, detectedNote, lockedNote, onLock }: StringRowProps): ReactNode {
  const colors = useColors();
  const settings = useSettings();
  const isCompact = useIsCompact();
  const idleStyle = { backgroundColor: colors.card, borderColor: colors.border };
  const detectedStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };
  const lockedStyle = { backgroundColor: colors.accentFill, borderColor: colors.accentFill };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {notes.map((note) => {
          const isLocked = note === lockedNote;
          return (
            <Touchable
              key={note}
              role="switch"
              aria-checked={isLocked}
              aria-label={`Lock the ${formatSpokenNote(note, settings)} string`}
              onPress={() => onLock(isLocked ? null : note)}
              style={[
                styles.string,
                isCompact && styles.largeTextString,
                idleStyle,
                note === detectedNote && detectedStyle,
                isLocked && lockedStyle,
              ]}
            >
              <Text variant="strong" color={isLocked ? 'onAccentFill' : 'text'}>
                {formatNote(note, settings)}
              </Text>
              {isLocked && (
                <View style={styles.lock}>
                  <Icon name="lock-closed" size={10} color="onAccentFill" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <Caption style={styles.hint}>
        {lockedNote === null
          ? 'Play any string, or tap one to lock it.'
          : `Locked to ${formatNote(lockedNote, settings)}. Tap it again to unlock.`}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  // Six touch targets and these gaps fit a 320 pt screen.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  string: { flexGrow: 1, alignItems: 'center', minHeight: 48, borderWidth: 1, borderRadius: RADIUS.input },
  largeTextString: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  lock: { position: 'absolute', top: 3, right: SPACING.xs },
  hint: { textAlign: 'center' },
});
