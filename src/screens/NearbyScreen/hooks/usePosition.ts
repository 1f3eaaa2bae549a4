import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback, useEffect, useReducer, useRef} from 'react';
import {AppState} from 'react-native';

import {userPositionAtom} from '@/atoms/userPosition';
import {isInKorea} from '@/domain/serviceArea';
import {useServices} from '@/services/ServicesContext';
import type {LocationService, PositionResult} from '@/services/types';

type PositionState =
  | PositionResult
  | {status: 'locating'}
  /** `requesting` lasts while the system's permission prompt is open. */
  | {status: 'requesting' | 'denied' | 'blocked' | 'outsideKorea'};

async function findPosition(location: LocationService): Promise<PositionState> {
  const result = await location.getCurrentPosition();
  return result.status === 'found' && !isInKorea(result.coordinate)
    ? {status: 'outsideKorea'}
    : result;
}

function getNextState(current: PositionState, next: PositionState): PositionState {
  // The list stays on the screen while its position is refreshed.
  const isRefresh = current.status === 'found' && next.status === 'locating';
  // Only a request reveals `blocked` on Android. A later check reports it as `denied`.
  const isStillBlocked = current.status === 'blocked' && next.status === 'denied';
  return isRefresh || isStillBlocked ? current : next;
}

/** Finds the user's position on mount, and again whenever the app returns to the foreground. */
export function usePosition(): {position: PositionState; requestPosition: () => Promise<void>} {
  const {location} = useServices();
  const setUserPosition = useSetAtom(userPositionAtom);
  const [position, setPosition] = useReducer(getNextState, {status: 'locating'});
  const isPendingRef = useRef(false);

  const updatePosition = useCallback(
    async ({canPrompt}: {canPrompt: boolean}) => {
      // Closing the permission prompt also foregrounds the app.
      if (isPendingRef.current) {
        return;
      }
      isPendingRef.current = true;
      try {
        let permission = await location.checkPermission();
        if (permission === 'denied' && canPrompt) {
          setPosition({status: 'requesting'});
          permission = await location.requestPermission();
        }
        if (permission === 'granted') {
          setPosition({status: 'locating'});
          setPosition(await findPosition(location));
        } else {
          setPosition({status: permission});
        }
      } catch {
        // A native call can reject, for example when Android has no current activity.
        setPosition({status: 'timeout'});
      }
      isPendingRef.current = false;
    },
    [location],
  );

  useEffect(() => {
    void updatePosition({canPrompt: true});
  }, [updatePosition]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void updatePosition({canPrompt: false});
        }
      });
      return () => subscription.remove();
    }, [updatePosition]),
  );

  useEffect(() => {
    if (position.status !== 'locating') {
      setUserPosition(position.status === 'found' ? position.coordinate : null);
    }
  }, [position, setUserPosition]);

  return {position, requestPosition: () => updatePosition({canPrompt: true})};
}
