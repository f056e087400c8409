import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { GRADIENTS } from "../../theme/colors";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent with the diagonal gradient `GRADIENTS[name]`. */
export default function Gradient({ name = "meeting" }) {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
