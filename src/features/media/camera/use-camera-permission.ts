import { useEffect, useState } from "react";

import { useServices } from "@/services/services-context";

/** Asks for the camera once, and checks again when the user returns from the system settings. Null while asking. */
export function useCameraPermission(): boolean | null {
  const { camera, appStatus } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    const applyResult = (result: Promise<boolean>): void =>
      void result.then(setIsGranted, () => setIsGranted(false));
    applyResult(camera.requestCameraPermission());
    return appStatus.subscribe((status) => {
      if (status === "active") applyResult(camera.hasCameraPermission());
    });
  }, [appStatus, camera]);

  return isGranted;
}
