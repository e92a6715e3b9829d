import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n/use-translation';
import { Button } from './button';
import { closeDialog, useDialogStore, type DialogAction } from './dialog-store';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';

function runAction({ onPress }: DialogAction): void {
  closeDialog();
  onPress();
}

export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  if (dialog === null) return null;

  if ('items' in dialog) {
    return (
      <Sheet title={dialog.title} onClose={closeDialog}>
        <ListGroup>
          {dialog.items.map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              icon={item.icon}
              tone={item.isDestructive ? 'danger' : 'neutral'}
              onPress={() => runAction(item)}
            />
          ))}
        </ListGroup>
      </Sheet>
    );
  }

  return (
    <Sheet title={dialog.title} scheme={dialog.scheme} onClose={closeDialog}>
      <Text color="on-surface-variant" className="px-1 pb-2">
        {dialog.message}
      </Text>
      <Button
        label={dialog.action.label}
        variant={dialog.action.isDestructive ? 'danger' : 'primary'}
        onPress={() => runAction(dialog.action)}
      />
      <Button label={t('common.cancel')} variant="neutral" onPress={closeDialog} />
    </Sheet>
  );
}
