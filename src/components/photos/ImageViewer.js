import ImageView from "react-native-image-viewing";
import ViewerControls from "./ViewerControls";

/** A full-screen viewer for `sources`, each `{ uri, headers }`. */
export default function ImageViewer({ sources, initialIndex = 0, onClose }) {
  return (
    <ImageView
      visible
      images={sources}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <ViewerControls index={imageIndex} count={sources.length} onClose={onClose} />
      )}
    />
  );
}
