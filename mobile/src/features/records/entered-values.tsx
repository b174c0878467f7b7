import { listEnteredValues } from '@cleatbook/domain/records/entered-values';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { anyDayOn, clock, details, fullDate, shortWeekday } from '@/components/format';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';

const ENUM_VALUE = /^[a-z]+$/;
const date = z.iso.date();
const time = z.iso.time({ precision: -1 });
const localTime = z.iso.datetime({ local: true, precision: -1 }).length(16);

function formatText(text: string): string {
  if (date.safeParse(text).success) return fullDate(text);
  if (time.safeParse(text).success) return clock(text);
  if (localTime.safeParse(text).success) return details(...text.split('T').map(formatText));
  return ENUM_VALUE.test(text) ? capitalized(text) : text;
}

function formatValue(field: string, value: unknown): string {
  if (value === true) return 'Yes';
  if (typeof value === 'object') return details(...Object.values(value ?? {}).map((item) => formatValue(field, item)));
  return field === 'weekdays' ? shortWeekday(anyDayOn(Number(value))) : formatText(String(value));
}

/** The content of a record of any type, read-only. */
export function EnteredValues({ record }: { record: SyncRecord }): ReactNode {
  return (
    <View style={layout.lines}>
      {listEnteredValues(record).map(({ field, label, value }, index) => (
        <View key={index} style={layout.spread}>
          <Text tone="muted">{label}</Text>
          <Text selectable tabular style={layout.shrink}>
            {formatValue(field, value)}
          </Text>
        </View>
      ))}
    </View>
  );
}
