import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { PhotoImage } from "./PhotoImage";

const MAX_SCALE = 5;

interface ZoomablePhotoProps {
  photoKey: string;
  width: number;
  height: number;
}

/** Magnifies around the fingers for as long as a pinch lasts. */
export function ZoomablePhoto({ photoKey, width, height }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const focus = useSharedValue({ x: 0, y: 0 });
  const pinchGesture = Gesture.Pinch()
    .onUpdate((event) => {
      if (event.numberOfPointers < 2) return;
      scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
      focus.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 });
    })
    .onFinalize(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focus.get().x * (1 - scale.get()) },
      { translateY: focus.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View collapsable={false}>
        <Animated.View style={[{ width, height }, zoomStyle]}>
          <PhotoImage photoKey={photoKey} variant="full" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
