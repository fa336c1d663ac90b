import type { ReactElement } from 'react';
import { formatDistance } from '@/domain/common/format';
import { isPoorAccuracy, type Point } from '@/domain/clock/geo';
import { parseCoordinates } from '@/domain/company/coordinates';
import { MAX_LENGTH, MAX_RADIUS_M, MIN_RADIUS_M } from '@/domain/common/limits';
import type { locations } from '@/domain/contract/locations';
import type { InputOf } from '@/domain/contract/route';
import type { FieldBinding } from '../../hooks/useForm';
import { usePosition } from '../../hooks/usePosition';
import { Button, Notice, TextField } from '../../ui';
import { PlanMap } from '../../ui/PlanMap';

export const NEW_LOCATION = { name: '', coordinates: '', radiusM: '100' };

type TypedLocation = typeof NEW_LOCATION;

/** Six decimals place a point to about ten centimetres. */
export const formatCoordinates = ({ lat, lng }: Point): string =>
  `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;

export function coordinatesError(text: string): string | undefined {
  return parseCoordinates(text)
    ? undefined
    : 'Enter latitude (-90 to 90), then longitude (-180 to 180), like -6.2, 106.8 or 6.2° S, 106.8° E.';
}

export function toLocation({ name, coordinates, radiusM }: TypedLocation): InputOf<typeof locations.add> {
  const point = parseCoordinates(coordinates);
  if (!point) throw new Error('The coordinates cannot be read.');
  return { name, ...point, radiusM: Number(radiusM) };
}

export function CoordinatesField(field: FieldBinding<string> & { required?: boolean }): ReactElement {
  const { read, fix, busy, problem } = usePosition();
  return (
    <>
      <TextField
        label="Coordinates"
        autoComplete="off"
        hint="Paste “latitude, longitude” from any map app."
        {...field}
      />
      <div className="row">
        <Button
          icon="locate-outline"
          busy={busy}
          onClick={() => read((found) => field.onChange(formatCoordinates(found)))}
        >
          Use my position
        </Button>
      </div>
      {problem && coordinatesError(field.value) && <Notice tone="bad">{problem}</Notice>}
      {fix && isPoorAccuracy(fix.accuracyM) && field.value === formatCoordinates(fix) && (
        <Notice tone="warning">
          This position may be {formatDistance(fix.accuracyM)} off. Coordinates from a map app are safer.
        </Notice>
      )}
    </>
  );
}

export function LocationFields({
  name,
  coordinates,
  radiusM,
}: Record<keyof TypedLocation, FieldBinding<string>>): ReactElement {
  const point = parseCoordinates(coordinates.value);
  const radius = Number(radiusM.value);
  const drawable = point && radius >= MIN_RADIUS_M && radius <= MAX_RADIUS_M;
  return (
    <div className="columns">
      <div className="stack">
        <TextField label="Location name" required maxLength={MAX_LENGTH.name} {...name} />
        <CoordinatesField required {...coordinates} />
        <TextField
          label="Radius in metres"
          type="number"
          min={MIN_RADIUS_M}
          max={MAX_RADIUS_M}
          required
          hint={`From ${MIN_RADIUS_M} to ${MAX_RADIUS_M}.`}
          {...radiusM}
        />
      </div>
      <div>
        <PlanMap
          sites={drawable ? [{ ...point, name: name.value, radiusM: radius, tone: 'good' }] : []}
          positions={[]}
          description={drawable ? `A circle of ${radius} m around the location` : 'An empty map'}
        />
        <p className="remark">
          {drawable
            ? `Clocking within ${radius} m of the centre counts as on site.`
            : 'The circle appears once coordinates and radius are valid.'}
        </p>
      </div>
    </div>
  );
}
