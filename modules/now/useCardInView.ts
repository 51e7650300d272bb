import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { Dimensions } from 'react-native';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useAppStore } from '@/hooks/useAppStore';

import { useCardChanges } from './useCardChanges';

/**
 * With large text Home scrolls, and nobody should answer a card that they have not seen.
 * Returns the card's layout handler.
 */
export function useCardInView(
  scroller: RefObject<ScrollView | null>,
): (event: LayoutChangeEvent) => void {
  const { state } = useAppStore();
  const cardChanges = useCardChanges();
  const cardTop = useRef<number | null>(null);

  useEffect(
    () =>
      cardChanges(({ feedback }) => {
        // After an add, the user is still at the field.
        if (feedback?.kind !== 'added') scrollTo(scroller, cardTop.current ?? 0);
      }),
    [cardChanges, scroller],
  );

  return ({ nativeEvent: { layout } }) => {
    const opensBelowFold =
      cardTop.current === null && layout.y > Dimensions.get('window').height / 3;
    cardTop.current = layout.y;
    if (opensBelowFold && state.getState().day.card) scrollTo(scroller, layout.y);
  };
}

function scrollTo(scroller: RefObject<ScrollView | null>, top: number): void {
  // A frame later, the new card has its height.
  requestAnimationFrame(() => scroller.current?.scrollTo({ y: top - SPACE.sm, animated: false }));
}
