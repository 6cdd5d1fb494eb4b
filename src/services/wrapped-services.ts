import type { Observable } from "./observable";
import type { ViewCapture } from "./view-capture";

export interface WrappedServices {
  viewCapture: ViewCapture;
  isScreenReaderEnabled: Observable<boolean>;
}
