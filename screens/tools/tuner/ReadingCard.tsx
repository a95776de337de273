import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, useCardContentWidth } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import {
  describeTuningMode,
  describeVerdict,
  formatDeviation,
  formatFrequency,
} from '@/rules/tuning/descriptions';
import { formatSpokenNote, getNoteName } from '@/rules/tuning/names';
import type { Reading, Verdict } from '@/rules/tuning/reading';

import { Dial } from './Dial';
import { DIAL_HEIGHT, DIAL_WIDTH } from './dialGeometry';
import { NoteDisplay } from './NoteDisplay';
import { VERDICT_COLORS } from './verdictColors';

/** The arrows point the way that the pitch has to go. */
const VERDICT_ICONS: Record<Verdict, IconName> = {
  flat: 'arrow-up',
  inTune: 'checkmark',
  sharp: 'arrow-down',
};
const MAX_DIAL_HEIGHT_RATIO = 0.28;

function useDialScale(): number {
  const { height } = useWindowDimensions();
  const availableWidth = useCardContentWidth();
  return Math.min(availableWidth / DIAL_WIDTH, (MAX_DIAL_HEIGHT_RATIO * height) / DIAL_HEIGHT);
}

/** Says "Listening…" when `verdict` is null. */
function VerdictBanner({ verdict }: { verdict: Verdict | null }): ReactNode {
  const colors = useColors();
  const { tunerPreset } = useSettings();
  const textColor = verdict ? 'page' : 'secondary';
  return (
    <View style={[styles.banner, { backgroundColor: colors[verdict ? VERDICT_COLORS[verdict] : 'panel'] }]}>
      <Icon name={verdict ? VERDICT_ICONS[verdict] : 'mic-outline'} size={24} color={textColor} />
      <Text variant="title" color={textColor} maxFontSizeMultiplier={1.15}>
        {verdict ? describeVerdict(verdict, tunerPreset !== 'chromatic') : 'Listening…'}
      </Text>
    </View>
  );
}

export function ReadingCard({ reading, isStale }: { reading: Reading | null; isStale: boolean }): ReactNode {
  const colors = useColors();
  const settings = useSettings();
  const scale = useDialScale();
  const isCompact = useIsCompact();
  const verdict = reading && !isStale ? reading.verdict : null;

  return (
    <Card style={[styles.card, verdict === 'inTune' && { backgroundColor: colors.greenTint }]}>
      <View style={styles.dial}>
        <Dial
          cents={reading?.cents ?? 0}
          color={verdict ? VERDICT_COLORS[verdict] : 'outline'}
          scale={scale}
          label={reading ? formatSpokenNote(reading.target.note, settings) : 'No note yet'}
        >
          {reading ? (
            <NoteDisplay
              name={getNoteName(reading.target.note, settings)}
              color={isStale ? 'secondary' : 'text'}
              scale={scale}
            />
          ) : (
            <View style={[styles.prompt, { marginBottom: 24 * scale }]}>
              <Icon name="musical-note" size={56 * scale} color="outline" />
              <Text color="secondary" maxFontSizeMultiplier={1.5}>
                Play a note
              </Text>
            </View>
          )}
        </Dial>
      </View>
      <Text variant="badge" color="secondary" maxFontSizeMultiplier={1.2} style={styles.mode}>
        {describeTuningMode(settings)}
      </Text>
      <VerdictBanner verdict={verdict} />
      <SplitRow style={isCompact && styles.stackedFigures}>
        <Text
          variant="number"
          color={isStale ? 'secondary' : 'text'}
          maxFontSizeMultiplier={1.6}
          style={styles.figure}
        >
          {reading ? formatDeviation(reading.cents) : '— cents'}
        </Text>
        <Text variant="number" color="secondary" maxFontSizeMultiplier={1.6} style={styles.figure}>
          {reading ? formatFrequency(reading.frequency) : '— Hz'}
        </Text>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  dial: { alignItems: 'center' },
  mode: { position: 'absolute', top: SPACING.sm, left: SPACING.md },
  prompt: { alignItems: 'center', gap: SPACING.xs },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    borderRadius: RADIUS.sheet,
  },
  // Wrapping would depend on the figures, and make the layout jump as they change.
  stackedFigures: { flexDirection: 'column', alignContent: 'center' },
  figure: { fontSize: 18 },
});
