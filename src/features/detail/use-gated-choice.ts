import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useGate, type Feature } from '@/features/entitlement/gate';

export interface GatedChoice<Value> {
  value: Value;
  /** What was asked for and needs Pro. It takes over as soon as Pro does. */
  withheld: Value | undefined;
  isLocked(value: Value): boolean;
  choose(value: Value): void;
}

/** A choice that starts from the link's `param`. The first of `values` is free, and the default. */
export function useGatedChoice<Value extends string>(
  param: string,
  values: readonly Value[],
  featureOf: (value: Value) => Feature,
): GatedChoice<Value> {
  const allows = useGate();
  const linked = useLocalSearchParams()[param];
  const [asked, setAsked] = useState(values.find((value) => value === linked) ?? values[0]!);
  const [before, setBefore] = useState(values[0]!);
  const isLocked = (value: Value) => !allows(featureOf(value));
  const value = [asked, before].find((candidate) => !isLocked(candidate)) ?? values[0]!;

  return {
    value,
    withheld: value === asked ? undefined : asked,
    isLocked,
    choose(next) {
      setBefore(value);
      setAsked(next);
      if (isLocked(next)) router.push('/pro');
    },
  };
}
