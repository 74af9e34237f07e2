import { useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";

const dragThreshold = 10;

/**
 * Reports the x of a tap or a horizontal drag. A vertical drag reports nothing, so that scrolling
 * past a chart leaves its selection alone.
 */
export function useTouchSelection(onTouch: (x: number) => void): ViewProps {
  const gesture = useRef({ startX: 0, isDragging: false });
  const reportTouch = (event: GestureResponderEvent) => onTouch(event.nativeEvent.locationX);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      gesture.current = { startX: event.nativeEvent.pageX, isDragging: false };
    },
    onResponderMove: (event) => {
      const distance = Math.abs(event.nativeEvent.pageX - gesture.current.startX);
      gesture.current.isDragging ||= distance > dragThreshold;
      if (gesture.current.isDragging) reportTouch(event);
    },
    onResponderTerminationRequest: () => !gesture.current.isDragging,
    onResponderRelease: reportTouch,
  };
}
