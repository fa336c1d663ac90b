import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SiteMap } from '@/components/map/SiteMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figures } from '@/components/ui/Figures';
import { IconRow } from '@/components/ui/IconRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import type { AttendanceEvent } from '@/domain/clock/attendance';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeHours, describeReview } from '@/domain/history/dayWording';
import type { ShownDay } from '@/domain/history/month';
import { isPresent } from '@/domain/team/presence';
import { formatTime } from '@/domain/common/format';
import { sceneOfDay } from '@/domain/map/mapLayout';
import type { Instant } from '@/domain/common/time';
import { ChipRow } from './chips';
import { EventCard } from './EventCard';

/** A day from an earlier release can hold a thousand. */
const REFUSED_AT_A_TIME = 20;

interface Props {
  day: ShownDay;
  /** Goes under the day's figures. */
  children?: ReactNode;
  /** Controls at the foot of an event's card. A refused tap has `syncState: 'failed'`. */
  actionsFor?: (event: AttendanceEvent) => ReactNode;
}

/** All that is on record for one day, as rows for a `ScreenScroll`. */
export function DayView({ day, actionsFor, children }: Props): ReactElement {
  const [refusedShown, setRefusedShown] = useState(REFUSED_AT_A_TIME);
  const { timezone } = day.schedule;
  const scene = sceneOfDay(day);
  const time = (instant: Instant | null): string => (instant ? formatTime(instant, timezone) : '–');
  const cardFor = (event: AttendanceEvent): ReactElement => (
    <EventCard key={event.id} event={event} day={day} actions={actionsFor?.(event)} />
  );
  return (
    <>
      {scene.positions.length > 0 && (
        <View style={styles.map}>
          <SiteMap {...scene} description={`Map of ${scene.positions.map(({ label }) => label).join(', ')}`} />
        </View>
      )}
      <Card>
        <Figures
          figures={[
            { label: 'In', value: time(day.clockIn) },
            { label: 'Out', value: time(day.clockOut) },
            { label: 'Worked', value: describeHours(day).replace(' · ', '\n') || '–' },
          ]}
        />
        <ChipRow chips={dayMarks(day)} />
        {day.awaitingReview.length > 0 && (
          <Text size="secondary" muted>
            Waiting for review.
          </Text>
        )}
      </Card>
      {children}
      {day.events.length > 0 ? (
        <SectionTitle>Events</SectionTitle>
      ) : (
        !isPresent(day) && <EmptyState icon="time-outline" title="No clock events on this day" />
      )}
      {day.events.map(cardFor)}
      {day.refused.length > 0 && (
        <>
          <SectionTitle>Refused taps</SectionTitle>
          <Text size="secondary" muted>
            These came out of order and count for nothing. A reviewer can add one to the day.
          </Text>
          {day.refused.slice(0, refusedShown).map(cardFor)}
          {day.refused.length > refusedShown && (
            <Button
              label="Show more"
              variant="plain"
              compact
              onPress={() => setRefusedShown(refusedShown + REFUSED_AT_A_TIME)}
            />
          )}
        </>
      )}
      {day.reviews.length > 0 && (
        <>
          <SectionTitle>Review</SectionTitle>
          <Card>
            {day.reviews.map((review) => (
              <IconRow
                key={review.id}
                icon="checkmark-done-outline"
                label={describeReview(review, timezone)}
                value={review.note ?? 'No note'}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radii.card, overflow: 'hidden' },
});
