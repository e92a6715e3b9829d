import type { ReactNode } from 'react';

import { Button } from '../components/ui/button';
import { EmptyState } from '../components/ui/empty-state';
import { ScrollScreen } from '../components/ui/scroll-screen';
import type { Language } from '../i18n/languages';
import { translate } from '../i18n/translate';
import { AppearanceProvider } from './appearance-provider';

const ICONS = {
  database: 'database',
  newerDatabase: 'downloadSimple',
  unexpected: 'warning',
} as const;

type FatalErrorScreenProps = { kind: keyof typeof ICONS; language: Language; onRetry: () => void };

export function FatalErrorScreen({ kind, language, onRetry }: FatalErrorScreenProps): ReactNode {
  return (
    <AppearanceProvider language={language}>
      <ScrollScreen hasHeader={false}>
        <EmptyState
          icon={ICONS[kind]}
          tone="warning"
          title={translate(language, `errors.${kind}Title`)}
          message={translate(language, `errors.${kind}Message`)}
        >
          <Button
            label={translate(language, 'common.retry')}
            icon="arrowCounterClockwise"
            onPress={onRetry}
          />
        </EmptyState>
      </ScrollScreen>
    </AppearanceProvider>
  );
}
