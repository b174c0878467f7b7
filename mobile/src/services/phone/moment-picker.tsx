import { toDay } from '@cleatbook/domain/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button } from '@/components/page/button';
import { uses24Hours } from '@/components/format';
import { Panel } from '@/components/overlay/panel';
import { Press } from '@/components/press';
import { color } from '@/theme/tokens';
import type { MomentPickerProps } from '@/services/moment-picker';

/** Android's picker is a dialog that answers once. The one on iOS is a view, so it gets a panel and a Done button. */
export function MomentPicker({ mode, label, spoken, value, onChange, children }: MomentPickerProps): ReactNode {
  const [shown, setShown] = useState<Date>();
  const close = (): void => setShown(undefined);
  const open = (): void => {
    Keyboard.dismiss();
    setShown(value ? parseISO(mode === 'date' ? value : `2001-01-15T${value}`) : new Date());
  };
  const choose = (date: Date): void => {
    close();
    onChange(mode === 'date' ? toDay(date) : lightFormat(date, 'HH:mm'));
  };
  return (
    <>
      <Press label={`${label}: ${spoken}`} onPress={open}>
        {children}
      </Press>
      {shown && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={shown}
          is24Hour={uses24Hours}
          onValueChange={(_, date) => choose(date)}
          onDismiss={close}
        />
      )}
      {shown && Platform.OS === 'ios' && (
        <Panel title={label} onClose={close}>
          <DateTimePicker
            mode={mode}
            value={shown}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="dark"
            accentColor={color.green}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, date) => setShown(date)}
          />
          <Button kind="main" title="Done" onPress={() => choose(shown)} />
        </Panel>
      )}
    </>
  );
}
