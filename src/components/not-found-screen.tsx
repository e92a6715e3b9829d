import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '../i18n/use-translation';
import { Button } from './ui/button';
import { EmptyState, type EmptyStateProps } from './ui/empty-state';
import { ScrollScreen } from './ui/scroll-screen';

export function NotFoundScreen(props: Omit<EmptyStateProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState {...props}>
        <Button label={t('common.goToScripts')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
