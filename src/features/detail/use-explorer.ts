import { min } from 'd3-array';
import { useMemo, useState } from 'react';

import { findGaps, stopAt, stopsOf, type Line } from '@/components/graphs/marks';
import { fitWindow } from '@/components/graphs/time-window';
import type { Period } from '@/features/history/history';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { METRICS } from '@/metrics/catalogue';
import { SECOND } from '@/metrics/time';

import type { Scope } from './scope';
import { useIntervalOf, useRecording, type Plotted, type Recording } from './use-recording';
import { awayNote, lineName } from './wording';

/** Where the owner is looking. It belongs to one subject, and another starts afresh. */
interface Place {
  subject: string;
  zoom: Period | null;
  picked: number | null;
}

const SHORTEST_VIEW = 10 * SECOND;

/** What is drawn. It stays the same object while only the cursor moves. */
function useDrawing(series: Plotted, recording: Recording | undefined, isLive: boolean) {
  const choices = useUnitChoices();
  const { tones, graphType } = useKindLook(METRICS[series[0].metric].kind);
  const mirroredKind = METRICS[(series[1] ?? series[0]).metric].kind;
  const { tones: mirroredTones, graphType: mirroredType } = useKindLook(mirroredKind);
  const dueMs = 2 * useIntervalOf(series[0]) + SECOND;

  return useMemo(() => {
    const lines = (recording?.summaries ?? []).map(({ buckets }, index): Line => ({
      marks: buckets,
      type: index === 0 ? graphType : mirroredType,
      tones: index === 0 ? tones : mirroredTones,
      name: series[1] && lineName(series[index]!.metric),
    }));
    const gaps = recording
      ? findGaps(lines, recording.period, dueMs)
          // A Live graph that is still filling has missed nothing.
          .filter((gap) => !isLive || gap.from > recording.bounds.from)
          .map((gap) => ({
            ...gap,
            note: awayNote(gap, recording.aways, choices),
          }))
      : [];
    // Zooming stops at one mark: an old hour has nothing finer inside it.
    const finest = min(lines[0]?.marks ?? [], (mark) => mark.span) ?? 0;
    return { lines, gaps, stops: stopsOf(lines, gaps), shortest: Math.max(SHORTEST_VIEW, finest) };
  }, [series, recording, isLive, choices, tones, graphType, mirroredTones, mirroredType, dueMs]);
}

/** A graph's data with its zoom and cursor. */
export function useExplorer(series: Plotted, { range: { value: range }, deviceId }: Scope) {
  const subject = JSON.stringify([series, range, deviceId]);
  const fresh: Place = { subject, zoom: null, picked: null };
  const [place, setPlace] = useState(fresh);
  const [hovered, setHovered] = useState<number | null>(null);
  if (place.subject !== subject) setPlace(fresh);

  const { zoom, picked } = place;
  const request = useMemo(
    () => ({ series, range, deviceId, subject, zoom }),
    [series, range, deviceId, subject, zoom],
  );
  const { recording, hasFailed } = useRecording(request);
  const drawing = useDrawing(series, recording, range === 'live');
  const bounds = recording?.bounds;
  const view = useMemo(() => bounds && ((zoom && fitWindow(zoom, bounds)) ?? bounds), [zoom, bounds]);

  const at = hovered ?? picked;
  const isInView = at !== null && view !== undefined && at >= view.from && at <= view.to;
  const cursor = isInView ? stopAt(drawing.stops, at) : undefined;
  const peak = cursor && recording?.summaries.flatMap(({ peaks }) => peaks).find((one) => one.at === at);

  return {
    subject,
    recording,
    hasFailed,
    drawing,
    view,
    isLive: range === 'live',
    isZoomed: zoom !== null,
    cursor,
    peak,
    /** The instant that the other metrics are asked about: the highest one under the cursor. */
    instant: peak?.at ?? cursor?.mark?.maxAt,
    hover: setHovered,
    pick(time: number | null) {
      setHovered(null);
      setPlace((now) => ({ ...now, picked: time }));
    },
    move(change: (view: Period) => Period) {
      if (bounds) setPlace((now) => ({ ...now, zoom: fitWindow(change(now.zoom ?? bounds), bounds) }));
    },
    reset() {
      setHovered(null);
      setPlace(fresh);
    },
  };
}

export type Explorer = ReturnType<typeof useExplorer>;
