import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { findClubChange } from '@cleatbook/domain/today/club-changes';
import { pluralize } from '@cleatbook/domain/words';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useEffect, useState } from 'react';
import { Icon } from '@/components/icon';
import { showToast } from '@/components/overlay/toast';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { CHANGE_TITLES } from './home-rows';
import { markChangeSeen } from './seen-changes';
import { formatArrival, formatPreviousValues, formatVenueTime } from './wording';

function LocationRow({ location }: { location: string }): ReactNode {
  const { links } = useServices();
  return (
    <Row
      title={location}
      detail="Open in maps"
      role="link"
      end={<Icon glyph={MapPin} tone="orange" />}
      onPress={() => void links.openMap(location).catch(() => showToast('Can’t open a maps app on this phone'))}
    />
  );
}

/** The rows that a driver needs about an event, of which there may be none. They belong in a `RowGroup`. */
export function EventFacts({ event }: { event: Occurrence }): ReactNode {
  const change = findClubChange(useRecordSet(), event);
  const { settings } = useSession();
  // Opening the event counts as seeing its change. One that arrives later may reach a screen that nobody is watching.
  const [initialChangeKey] = useState(change?.key);
  useEffect(() => {
    if (initialChangeKey) markChangeSeen(settings, initialChangeKey);
  }, [settings, initialChangeKey]);
  const arrival = !event.cancelled && formatArrival(event);
  const venueTime = formatVenueTime(event);
  return (
    <>
      {change && <Row title={CHANGE_TITLES[change.kind]} detail={formatPreviousValues(change)} />}
      {!!arrival && (
        <Row title={arrival} detail={`${pluralize(event.arrivalMinutes ?? 0, 'minute')} before the start`} />
      )}
      {!!venueTime && <Row title={venueTime} />}
      {!!event.location && <LocationRow location={event.location} />}
      {!!event.description && (
        <Row title="From the club">
          <Text tone="muted" selectable>
            {event.description}
          </Text>
        </Row>
      )}
    </>
  );
}
