import { registerRootComponent } from "expo";

import { App } from "@/App";

import { mountControlPanel } from "./controls/control-panel";
import { addEncryptionActions } from "./controls/encryption-actions";
import { registerDemoActions } from "./demo/demo-actions";
import { createPreviewServices } from "./stand-ins/preview-services";

async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  registerDemoActions(services);
  addEncryptionActions(services);
  mountControlPanel(["Load demo journal", "Skip onboarding"]);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
