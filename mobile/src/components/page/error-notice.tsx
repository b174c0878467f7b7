import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from './notice';

interface Props {
  /** Each new object is announced, even if its `message` is that of the previous one. */
  error: { message: string };
}

/** Shows and announces the error of an action outside a `FormSheet`. A phone does not announce a new alert itself. */
export function ErrorNotice({ error }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(error.message);
  }, [error]);
  return <Notice isError text={error.message} />;
}
