import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { readCoordinates, type CoordinateProblem } from '@/shared/domain/coordinates';
import { metresBetween } from '@/shared/domain/distance';
import { useServices } from '@/shared/services/services';
import type { Point } from '@stillgrass/contract/point';

import { cameraOn, ZOOM, type Camera } from './camera';

/** A point moved further than this from a match is no longer the place of that name. */
const SAME_PLACE_METRES = 10_000;

type Problem = CoordinateProblem | 'noMatch' | 'noSearch';
type Matches = { name: string; points: Point[]; index: number };

/** One field for a name or coordinates. Only a name goes to the geocoder. */
export function usePlaceSearch(show: (camera: Camera) => void) {
  const { geocoder } = useServices();
  const [text, setText] = useState('');
  const [isUnanswered, setUnanswered] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [matches, setMatches] = useState<Matches | null>(null);
  const lookUp = useMutation({ mutationFn: (name: string) => geocoder.search(name), networkMode: 'always' });

  /** Drops the question, and with it an answer that is still on its way. */
  function settle() {
    lookUp.reset();
    setUnanswered(false);
    setProblem(null);
  }

  function answer(point: Point, zoom: number) {
    settle();
    Keyboard.dismiss();
    show(cameraOn(point, zoom));
  }

  function showMatch(next: Matches) {
    const point = next.points[next.index];
    if (!point) return setProblem('noMatch');
    setMatches(next);
    answer(point, ZOOM.town);
  }

  function changeText(next: string) {
    settle();
    setText(next);
    setMatches(null);
    setUnanswered(next.trim() !== '');
    // Pasted coordinates show at once. Typed ones wait, since every prefix of them is somewhere else.
    const pasted = next.length - text.length > 1 ? readCoordinates(next) : null;
    if (pasted && 'point' in pasted) answer(pasted.point, ZOOM.district);
  }

  function submit() {
    const name = text.trim();
    const reading = readCoordinates(text);
    if (reading) return 'point' in reading ? answer(reading.point, ZOOM.district) : setProblem(reading.problem);
    if (name) lookUp.mutate(name, { onSuccess: (points) => showMatch({ name, points, index: 0 }), onError: () => setProblem('noSearch') });
  }

  return {
    text,
    changeText,
    submit,
    settle,
    problem,
    matches,
    isUnanswered,
    isSearching: lookUp.isPending,
    showNextMatch: () => matches && showMatch({ ...matches, index: (matches.index + 1) % matches.points.length }),
    nameOf: (point: Point) => (matches?.points.some((match) => metresBetween(match, point) < SAME_PLACE_METRES) ? matches.name : undefined),
  };
}
