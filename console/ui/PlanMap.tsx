import { createElement, type ReactElement } from 'react';
import { colors, tones } from '@/constants/theme';
import type { MapScene } from '@/domain/map/mapLayout';
import { drawPlan } from '@/domain/map/mapPlan';

const FRAME = { width: 440, height: 320 };

export function PlanMap({ description, ...scene }: MapScene & { description: string }): ReactElement {
  return (
    <svg className="map" role="img" aria-label={description} viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
      {drawPlan(scene, FRAME, { colors, tones }).map(({ tag, props }, key) => createElement(tag, { key, ...props }))}
    </svg>
  );
}
