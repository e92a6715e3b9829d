import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppServices } from '../services/app-services';
import { Icon } from './ui/icon';

type ThumbnailProps = { path: string | null; className: string; children?: ReactNode };

/** The placeholder lies under the image, so it shows while loading and when the file is missing. */
export function Thumbnail({ path, className, children }: ThumbnailProps): ReactNode {
  const { files } = useAppServices();
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-field bg-surface-3 ${className}`}
    >
      <Icon name="filmStrip" color="on-surface-variant" />
      {path !== null && (
        <Image
          source={files.getUri(path)}
          contentFit="cover"
          contentPosition={{ top: '30%' }}
          cachePolicy="memory"
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
