import LottieView from 'lottie-react-native';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import type { ProgressAnimationProps } from '../../ports/exercises-ports';

const AnimatedLottieView = Animated.createAnimatedComponent(LottieView);

export function NativeProgressAnimation({ source, progress }: ProgressAnimationProps) {
  const animatedProps = useAnimatedProps(() => ({ progress: progress.get() }));
  return (
    <AnimatedLottieView source={source} loop={false} animatedProps={animatedProps} style={StyleSheet.absoluteFill} />
  );
}
