import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every tappable element. It dims while pressed. */
export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
