import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTranslation } from '../../i18n/use-translation';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type SwipeRowProps = {
  testID: string;
  onPress: () => void;
  onLongPress: () => void;
  onDelete: () => void;
  children: ReactNode;
};

/** A card that reveals a Delete button when swiped. A tap on a swiped card only closes it. */
export function SwipeRow(props: SwipeRowProps): ReactNode {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const isOpen = useRef(false);
  // True from the start of a drag until the row settles, so that releasing it is not a tap.
  const isMoving = useRef(false);

  function handlePress(action: () => void): void {
    if (isMoving.current) return;
    if (isOpen.current) swipeable.current?.close();
    else action();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isMoving.current = true)}
      onSwipeableCloseStartDrag={() => (isMoving.current = true)}
      onSwipeableWillOpen={() => (isOpen.current = true)}
      onSwipeableWillClose={() => (isOpen.current = false)}
      onSwipeableOpen={() => (isMoving.current = false)}
      onSwipeableClose={() => (isMoving.current = false)}
      renderRightActions={() => (
        <Touchable
          // Screen readers delete through the row's accessibility action.
          aria-hidden
          focusable={false}
          onPress={() => {
            swipeable.current?.close();
            props.onDelete();
          }}
          className="ml-2 min-w-20 items-center justify-center gap-1 rounded-card bg-danger px-3"
        >
          <Icon name="trash" color="on-danger" />
          <Text variant="tag" color="on-danger">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      <View className="rounded-card bg-surface-1">
        <Touchable
          testID={props.testID}
          onPress={() => handlePress(props.onPress)}
          onLongPress={() => handlePress(props.onLongPress)}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={props.onDelete}
          className="gap-1 px-4 py-3.5"
        >
          {props.children}
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
}
