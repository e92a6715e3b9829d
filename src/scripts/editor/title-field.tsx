import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { Text } from '../../components/ui/text';
import { TextField } from '../../components/ui/text-field';
import { useTranslation } from '../../i18n/use-translation';

type TitleFieldProps = Pick<TextInputProps, 'onChangeText' | 'onFocus' | 'onBlur'> & {
  title: string;
  maxRowCount: number;
};

/** Shows up to `maxRowCount` rows of a long title. An invisible copy sets the field's height. */
export function TitleField({ title, maxRowCount, ...handlers }: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 px-1 py-1.5">
      <Text aria-hidden variant="title" numberOfLines={maxRowCount} className="opacity-0">
        {title}
      </Text>
      <TextField
        label={t('editor.titleLabel')}
        placeholder={t('editor.titleLabel')}
        variant="title"
        value={title}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        className="absolute inset-x-1 inset-y-1.5 p-0"
        {...handlers}
      />
    </View>
  );
}
