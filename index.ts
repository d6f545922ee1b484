import { registerRootComponent } from "expo";

import { createApp } from "@/app/createApp";
import { firebaseSettings } from "@/app/firebaseSettings";

// A MediaStore and a Billing are handed in here; docs/deploying.md says how.
registerRootComponent(createApp({ firebase: firebaseSettings() }));
