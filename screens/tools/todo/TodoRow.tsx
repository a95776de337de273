import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { formatRelativeDay } from '@/rules/calendar/format';
import type { Todo } from '@/rules/records/types';

interface TodoRowProps {
  todo: Todo;
  style: ViewStyle;
  onToggle: (todo: Todo) => void;
  onDelete: (todo: Todo) => Promise<void>;
}

export function TodoRow({ todo, style, onToggle, onDelete }: TodoRowProps): ReactNode {
  const colors = useColors();
  const today = useToday();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOverdue = !todo.done && todo.dueDate !== undefined && todo.dueDate < today;

  async function deleteBySwipe(): Promise<void> {
    await onDelete(todo);
    // The row is still mounted only if the deletion failed.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      onSwipeableOpen={deleteBySwipe}
      renderRightActions={() => (
        <View style={[styles.swipeAction, { backgroundColor: colors.redTint }]}>
          <Icon name="trash" color="red" />
        </View>
      )}
    >
      <Card style={[styles.card, style]}>
        <Touchable
          role="checkbox"
          aria-checked={todo.done}
          onPress={() => onToggle(todo)}
          style={styles.checkbox}
        >
          <Icon
            name={todo.done ? 'checkbox' : 'square-outline'}
            size={24}
            color={todo.done ? 'accent' : 'outline'}
          />
          <View style={styles.texts}>
            <Text color={todo.done ? 'secondary' : 'text'} style={todo.done && styles.done}>
              {todo.text}
            </Text>
            {todo.dueDate && (
              <Text variant="caption" color={isOverdue ? 'red' : 'secondary'}>
                {isOverdue ? 'Overdue' : 'Due'}: {formatRelativeDay(todo.dueDate, today)}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={`Delete ${todo.text}`}
          color="secondary"
          onPress={() => onDelete(todo)}
        />
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingRight: SPACING.xs },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
  swipeAction: { width: 140, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
