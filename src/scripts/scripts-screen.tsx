import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryPlaceholder } from '../components/query-placeholder';
import { getCameraRoute, getScriptRoute, NEW_SCRIPT_ID } from '../components/routes';
import { Button } from '../components/ui/button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../components/ui/floating-button';
import { HeaderActions } from '../components/ui/header-actions';
import { IconButton } from '../components/ui/icon-button';
import { SectionLabel } from '../components/ui/list-group';
import { useScreenContentStyle } from '../components/ui/scroll-screen';
import { useLayoutSize } from '../components/ui/use-layout-size';
import { usePageLimit } from '../components/use-page-limit';
import { useQuery } from '../components/use-query';
import { useTranslation } from '../i18n/use-translation';
import { clamp } from '../lib/math';
import type { Repository } from '../storage/repository';
import { LatestTakeCard } from './latest-take-card';
import { ScriptRow } from './script-row';
import { ScriptsWelcome } from './scripts-welcome';

/** The height of the empty state without its picture. */
const WELCOME_CONTENT_HEIGHT = 400;
/** iOS lays the list out under its large-title bar, the status bar and the home bar. */
const IOS_LARGE_TITLE_BAR_HEIGHT = 96;
const PICTURE_HEIGHT = { minimum: 124, maximum: 280 };

function openNewScript(): void {
  router.navigate(getScriptRoute(NEW_SCRIPT_ID));
}

function ScriptsHeaderActions(): ReactNode {
  const { t } = useTranslation();
  const openTakes = (): void => router.navigate('/takes');
  const openSettings = (): void => router.navigate('/settings');
  return (
    <HeaderActions>
      <IconButton icon="filmStrip" label={t('takes.title')} onPress={openTakes} />
      <IconButton icon="gearSix" label={t('settings.title')} onPress={openSettings} />
      {Platform.OS === 'ios' && (
        <IconButton
          icon="plus"
          variant="primary"
          label={t('scripts.new')}
          onPress={openNewScript}
        />
      )}
    </HeaderActions>
  );
}

export function ScriptsScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ height }, handleLayout] = useLayoutSize();
  const [limit, loadMore] = usePageLimit();
  const query = useQuery(
    useCallback(
      async (repository: Repository) => ({
        scripts: await repository.listScripts(limit),
        scriptCount: await repository.countScripts(),
        latestTake: (await repository.listTakes({ kind: 'all' }, 1))[0],
        now: Date.now(),
      }),
      [limit],
    ),
  );
  const { scripts = [], scriptCount = 0, latestTake, now = 0 } = query.data ?? {};
  const hasFloatingButton = scriptCount > 0 && Platform.OS !== 'ios';
  const contentStyle = useScreenContentStyle(hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const insets = useSafeAreaInsets();
  const coveredHeight = IOS_LARGE_TITLE_BAR_HEIGHT + insets.top + insets.bottom;
  const visibleHeight = Platform.OS === 'ios' ? height - coveredHeight : height;
  const { minimum, maximum } = PICTURE_HEIGHT;
  const pictureHeight = clamp(visibleHeight - WELCOME_CONTENT_HEIGHT, minimum, maximum);

  const listHeader = (
    <View className="gap-2">
      {latestTake && <LatestTakeCard take={latestTake} />}
      {scriptCount > 0 && (
        <View className="flex-row flex-wrap items-center justify-between">
          <SectionLabel>{t('scripts.count', { count: scriptCount })}</SectionLabel>
          <Button
            label={t('scripts.recordWithoutScript')}
            variant="link"
            onPress={() => router.navigate(getCameraRoute(null))}
          />
        </View>
      )}
    </View>
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <ScriptsHeaderActions />
      <FlatList
        data={scripts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ScriptRow script={item} now={now} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          query.data === undefined ? (
            <QueryPlaceholder query={query} />
          ) : (
            <ScriptsWelcome pictureHeight={latestTake ? null : pictureHeight} />
          )
        }
        onEndReached={() => loadMore(scripts.length)}
        onEndReachedThreshold={1}
        initialNumToRender={8}
        windowSize={7}
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={[contentStyle, { flexGrow: 0, minHeight: visibleHeight }]}
      />
      {hasFloatingButton && (
        <FloatingButton icon="plus" label={t('scripts.new')} onPress={openNewScript} />
      )}
    </View>
  );
}
