import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

type TypingState = {
  isTyping: boolean;
  focusHandlers: { onFocus: () => void; onBlur: () => void };
};

/** Follows the keyboard as well as focus, since Android's Back hides it without a blur. */
export function useTypingState(): TypingState {
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return {
    isTyping,
    focusHandlers: { onFocus: () => setIsTyping(true), onBlur: () => setIsTyping(false) },
  };
}
