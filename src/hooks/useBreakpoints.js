import { useWindowDimensions } from "react-native";
import { breakpoint } from "../theme/sizes";

/** Classifies the window size. A larger system font makes a window count as smaller. */
export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= breakpoint.wideWidth,
    isNarrow: width / fontScale < breakpoint.narrowWidth,
    isShort: height / fontScale < breakpoint.shortHeight,
  };
}
