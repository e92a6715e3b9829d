import type { ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTranslation } from '../../i18n/use-translation';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type SwipeRowProps = { onDelete: () => void; children: ReactNode };

/** Reveals a Delete button when its row is swiped toward the start. */
export function SwipeRow({ onDelete, children }: SwipeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          // Screen readers delete through the row's accessibility action.
          aria-hidden
          focusable={false}
          onPress={() => {
            swipeable.close();
            onDelete();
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
      {children}
    </ReanimatedSwipeable>
  );
}
