import type { ComponentType } from 'react';
import type { CoreServices } from '../state/phone';
import type { MomentPickerProps } from './moment-picker';
import type { Sharing } from './sharing';

/** What an entry point hands in. */
export interface Services extends CoreServices {
  sharing: Sharing;
  MomentPicker: ComponentType<MomentPickerProps>;
}
