import type { ReactNode } from 'react';

import { useActions } from '@/hooks/useAppStore';
import { useAreAmountsHidden } from '@/hooks/useMoney';

import { IconButton } from './ui/IconButton';

export function HideAmountsButton(): ReactNode {
  const areAmountsHidden = useAreAmountsHidden();
  const { updateSettings } = useActions();
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
      onPress={() => updateSettings({ hideAmounts: !areAmountsHidden })}
    />
  );
}
