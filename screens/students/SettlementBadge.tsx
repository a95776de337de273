import type { ReactNode } from 'react';

import { SETTLEMENT_BADGES } from '@/components/labels';
import { Badge } from '@/components/ui/Badge';
import { useAppStore } from '@/hooks/useAppStore';
import { getBadgeStatement } from '@/rules/fees/ledger';
import type { Student } from '@/rules/records/types';

export function SettlementBadge({ student }: { student: Student }): ReactNode {
  const settlement = useAppStore(({ studio, now }) => getBadgeStatement(studio, student, now.day).settlement);
  return <Badge {...SETTLEMENT_BADGES[settlement]} />;
}
