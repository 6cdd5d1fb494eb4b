import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/App";
import { createNativeServices } from "@/platform/native-services";

void preventAutoHideAsync();

const services = createNativeServices();
registerRootComponent(() => createElement(App, { services }));
