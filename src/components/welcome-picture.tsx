import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import presenterImage from '../../assets/presenter.jpg';
import { useTranslation } from '../i18n/use-translation';
import { FLOATING_SHADOW, PALETTES } from '../theme/roles';
import { BracketCorners } from './bracket-corners';
import { Badge } from './ui/badge';

const ASPECT_RATIO = 600 / 790;

/** An illustration of a coached take. */
export function WelcomePicture({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="self-center" style={{ height, width: height * ASPECT_RATIO }}>
      <Image
        source={presenterImage}
        style={[StyleSheet.absoluteFill, { borderRadius: height / 10 }]}
      />
      <View className="absolute left-[28%] top-[23%] h-[39%] w-[44%]">
        <BracketCorners color={PALETTES.dark.success} size={height / 10} />
      </View>
      <View className="absolute -right-32 left-[86%] top-[10%] items-start">
        <View className="rounded-full" style={{ boxShadow: FLOATING_SHADOW }}>
          <Badge tone="success" label="94 A" />
        </View>
      </View>
      <View className="absolute -left-32 bottom-[8%] right-[56%] items-end">
        <View className="rounded-full" style={{ boxShadow: FLOATING_SHADOW }}>
          <Badge tone="director" icon="filmSlate" label={t('scripts.emptyPraise')} />
        </View>
      </View>
    </View>
  );
}
