import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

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
  // True from the start of a swipe until the row has closed, so that releasing it is not a tap.
  const isSwiped = useRef(false);

  function handlePress(action: () => void): void {
    if (!isSwiped.current) action();
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          // Screen readers delete through the row's accessibility action.
          aria-hidden
          focusable={false}
          onPress={() => {
            swipeable.close();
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
