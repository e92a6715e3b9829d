import type { ReactNode } from 'react';

import { NotFoundScreen } from '../components/not-found-screen';
import { useTranslation } from '../i18n/use-translation';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <NotFoundScreen
      icon="compass"
      title={t('errors.routeTitle')}
      message={t('errors.routeMessage')}
    />
  );
}
