import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from './notice';

/** Shows and announces the error of an action outside a `FormSheet`. A phone does not announce a new alert itself. */
export function ErrorNotice({ text }: { text: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <Notice isError text={text} />;
}
