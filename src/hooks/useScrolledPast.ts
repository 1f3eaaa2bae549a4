import {useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

/** Tracks whether a scroll view has moved more than `offset` points, to collapse a title. */
export function useScrolledPast(offset: number): {
  isScrolledPast: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
} {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  return {
    isScrolledPast,
    onScroll: event => setIsScrolledPast(event.nativeEvent.contentOffset.y > offset),
  };
}
