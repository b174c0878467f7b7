import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from './notice';

/** Shows and announces why an action outside a `FormSheet` was refused. A phone does not announce a new alert itself. */
export function RefusalNotice({ text }: { text: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <Notice isError text={text} />;
}
