import type { StackRoute } from "../../navigation/route-definitions";
import { ImageViewerScreen } from "./screens/image-viewer-screen";
import { PatientImagesScreen } from "./screens/patient-images-screen";

export const imageRoutes: readonly StackRoute[] = [
  { name: "PatientImages", component: PatientImagesScreen },
  {
    name: "ImageViewer",
    component: ImageViewerScreen,
    // The iOS back gesture would compete with a swipe to the previous image.
    options: { headerShown: false, gestureEnabled: false, animation: "fade" },
  },
];
